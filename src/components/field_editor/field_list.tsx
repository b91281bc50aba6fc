import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Field } from '@domain/model';

import { EmptyState } from '@/components/ui/empty_state';
import { ReorderableList } from '@/components/ui/reorderable_list';
import { useBottomInset } from '@/components/ui/use_bottom_inset';
import { spacing } from '@/theme/tokens';

import { FieldCard } from './field_card';
import { FieldForm } from './field_form';
import type { FieldEditor } from './use_field_editor';

interface FieldListProps {
  fields: Field[];
  editor: FieldEditor;
}

export function FieldList({ fields, editor }: FieldListProps): ReactElement {
  const paddingBottom = useBottomInset() + spacing.xl;
  const { openField } = editor;
  // A new field, or one that another device has deleted while it was open.
  const unlistedField = fields.some(({ id }) => id === openField?.id) ? null : openField;

  if (fields.length === 0 && !openField) {
    return (
      <EmptyState
        illustration="tag"
        title="No fields yet"
        message="Add what you record about each item, such as its year, value or condition."
        action={{ label: 'Add your first field', icon: 'plus', onPress: editor.addField }}
      />
    );
  }

  // The list scrolls the focused input into view: iOS from its insets, Android when it shrinks.
  return (
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      automaticOffset
      style={styles.list}
    >
      <ReorderableList
        automaticallyAdjustKeyboardInsets
        data={fields}
        initialNumToRender={fields.length}
        getKey={(field) => field.id}
        getLabel={(field) => field.label}
        onReorder={editor.reorderField}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        renderItem={(field, dragHandle) => {
          const isOpen = field.id === openField?.id;
          return (
            <View style={styles.row}>
              <FieldCard
                field={field}
                dragHandle={dragHandle}
                onToggle={() => editor.switchToField(isOpen ? null : field)}
              >
                {isOpen && <FieldForm editor={editor} />}
              </FieldCard>
            </View>
          );
        }}
        ListFooterComponent={
          unlistedField && (
            <View key={unlistedField.id} style={styles.row}>
              <FieldCard field={unlistedField} onToggle={() => editor.switchToField(null)}>
                <FieldForm editor={editor} />
              </FieldCard>
            </View>
          )
        }
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
  row: { paddingVertical: 5 },
});
