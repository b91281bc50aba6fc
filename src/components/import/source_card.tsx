import { type ReactElement, useState } from 'react';

import { COLLECTION_ICON_NAMES } from '@domain/collection_icons';
import { hasPermission } from '@domain/roles';

import { ActionSheet } from '@/components/ui/action_sheet';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list_row';
import { useCollections } from '@/hooks/use_collections';
import { useFormatters } from '@/hooks/use_formatters';
import type { ImportDraftEditor } from '@/hooks/use_import_draft';

import { ReadOptionsSheet } from './read_options_sheet';

const NEW_COLLECTION = {
  id: undefined,
  label: 'A new collection',
  icon: 'plus-box-outline',
} as const;

/** The file, and the collection that it goes into. */
export function SourceCard({ editor }: { editor: ImportDraftEditor }): ReactElement {
  const { formatCount } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'file' | 'destination' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { draft, collectionId } = editor;
  const destinations = [
    NEW_COLLECTION,
    ...(useCollections().data ?? [])
      .filter(({ role }) => hasPermission(role, 'editContent'))
      .map(({ id, name, icon }) => ({ id, label: name, icon: COLLECTION_ICON_NAMES[icon] })),
  ];
  const destination = destinations.find(({ id }) => id === collectionId) ?? NEW_COLLECTION;
  const keyTitles = draft.columns
    .filter((_, index) => editor.mapping[index]?.isKey && editor.mapping[index].target !== 'skip')
    .map(({ title }) => title);
  const matching =
    keyTitles.length > 0 ? `Matched on ${keyTitles.join(', ')}` : 'Every row becomes a new item';

  return (
    <>
      <CardList>
        <ListRow
          icon="file-table-outline"
          title={draft.fileName}
          subtitle={[formatCount(draft.rowCount, 'row'), draft.source.sheetName]
            .filter(Boolean)
            .join(' · ')}
          hasChevron
          disabled={editor.isProposing}
          onPress={() => setOpenSheet('file')}
        />
        <ListRow
          icon={destination.icon}
          title={collectionId ? `Into ${destination.label}` : 'Into a new collection'}
          subtitle={collectionId && `${matching}. Nothing is deleted.`}
          hasChevron
          disabled={editor.isProposing}
          onPress={() => setOpenSheet('destination')}
        />
      </CardList>
      <ReadOptionsSheet
        draft={draft}
        appliedOptions={editor.readOptions}
        isOpen={openSheet === 'file'}
        onClose={closeSheet}
        onApply={editor.setReadOptions}
      />
      <ActionSheet
        title="Import into"
        isOpen={openSheet === 'destination'}
        onClose={closeSheet}
        actions={destinations.map(({ id, label, icon }) => ({
          label,
          icon,
          isSelected: id === collectionId,
          onPress: () => id !== collectionId && editor.setCollectionId(id),
        }))}
      />
    </>
  );
}
