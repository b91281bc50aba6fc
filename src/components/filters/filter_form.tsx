import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list_row';
import { SectionLabel } from '@/components/ui/section_label';
import { SwitchRow } from '@/components/ui/switch_row';
import { EMPTY_FILTER } from '@/database/queries/item_filter';
import { useInputLocale } from '@/hooks/use_input_locale';
import { spacing } from '@/theme/tokens';

import type { FilterControlProps } from './active_filter_chips';
import { FieldFilterEditor } from './field_filter_editor';
import { type FilterInputs, parseFilterInputs, toFilterInputs } from './filter_inputs';
import { describeFieldFilter } from './filter_text';
import { TagFilterSection } from './tag_filter_section';

/** Edits a copy of `filter`, and calls `onChange` once, when the user applies or clears it. */
export function FilterForm({
  collectionId,
  fields,
  filter,
  onChange,
}: FilterControlProps & { collectionId: string }): ReactElement {
  const locale = useInputLocale();
  const [needsRestock, setNeedsRestock] = useState(filter.needsRestock);
  const [tags, setTags] = useState(filter.tags);
  const [editedInputs, setEditedInputs] = useState<Record<string, FilterInputs>>({});
  const [expandedFieldId, setExpandedFieldId] = useState(filter.fields[0]?.fieldId);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);

  const rows = fields.map((field) => {
    const appliedFilter = filter.fields.find(({ fieldId }) => fieldId === field.id);
    const inputs = editedInputs[field.id] ?? toFilterInputs(field, appliedFilter, locale);
    return { field, inputs, ...parseFilterInputs(field, inputs, locale) };
  });

  function applyFilter(): void {
    const invalidRow = rows.find(({ errors }) => errors);
    if (invalidRow) {
      setExpandedFieldId(invalidRow.field.id);
      setAreErrorsVisible(true);
    } else {
      onChange({ ...filter, needsRestock, tags, fields: rows.flatMap((row) => row.filter ?? []) });
    }
  }

  return (
    <>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.content}>
          <SwitchRow
            label="Needs restocking"
            value={needsRestock}
            onValueChange={setNeedsRestock}
          />
          {rows.length > 0 && (
            <View style={styles.section}>
              <SectionLabel>Fields</SectionLabel>
              <CardList>
                {rows.map(({ field, inputs, filter: fieldFilter, errors }) => {
                  const isExpanded = field.id === expandedFieldId;
                  return (
                    <View key={field.id}>
                      <ListRow
                        title={field.label}
                        value={
                          fieldFilter
                            ? describeFieldFilter(field, fieldFilter, locale.separators)
                            : 'any'
                        }
                        trailing={
                          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} />
                        }
                        onPress={() => setExpandedFieldId(isExpanded ? undefined : field.id)}
                      />
                      {isExpanded && (
                        <FieldFilterEditor
                          field={field}
                          inputs={inputs}
                          errors={areErrorsVisible ? errors : undefined}
                          onChange={(edited) =>
                            setEditedInputs({ ...editedInputs, [field.id]: edited })
                          }
                        />
                      )}
                    </View>
                  );
                })}
              </CardList>
            </View>
          )}
          <TagFilterSection collectionId={collectionId} selectedTags={tags} onChange={setTags} />
        </View>
      </BottomSheetScrollView>
      <View style={styles.actions}>
        <Button variant="secondary" label="Clear" onPress={() => onChange(EMPTY_FILTER)} />
        <Button label="Show items" onPress={applyFilter} style={styles.applyButton} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.md },
  section: { gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.md },
  applyButton: { flex: 1 },
});
