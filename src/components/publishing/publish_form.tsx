import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Section } from '@/components/sharing/section';
import { showSharingError } from '@/components/sharing/sharing_errors';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { confirm } from '@/components/ui/dialogs';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { ScrollScreen } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/switch_row';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useUnsavedChangesGuard } from '@/components/ui/use_unsaved_changes_guard';
import { useIsOnline } from '@/hooks/use_is_online';
import { useSetPublication } from '@/hooks/use_publication';
import { spacing } from '@/theme/tokens';
import type { Collection, Field } from '@domain/model';

import { PublicAddressCard } from './public_address_card';
import { StrangerPreview } from './stranger_preview';

interface PublishFormProps {
  collection: Collection;
  fields: Field[];
}

export function PublishForm({ collection, fields }: PublishFormProps): ReactElement {
  const { isPublic } = collection;
  const isOnline = useIsOnline();
  const publication = useSetPublication(collection.id);
  const [membersOnlyEdits, setMembersOnlyEdits] = useState<Record<string, boolean>>({});
  const isMembersOnly = (field: Field): boolean =>
    membersOnlyEdits[field.id] ?? field.isMembersOnly;
  const publicFields = fields.filter((field) => !isMembersOnly(field));
  const isDirty = fields.some((field) => isMembersOnly(field) !== field.isMembersOnly);
  const { leave } = useUnsavedChangesGuard(isDirty);

  function createCallbacks(message: string): Parameters<typeof publication.mutate>[1] {
    return {
      onSuccess: () => {
        leave();
        showToast(message);
      },
      onError: showSharingError,
    };
  }

  function publish(): void {
    publication.mutate(
      { isPublic: true, publicFieldIds: publicFields.map(({ id }) => id) },
      createCallbacks(isPublic ? 'Changes saved' : `“${collection.name}” is now public`),
    );
  }

  async function confirmUnpublishing(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Unpublish “${collection.name}”?`,
      message: 'Its link stops working at once for everyone but its members.',
      confirmLabel: 'Unpublish',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    publication.mutate(
      { isPublic: false },
      createCallbacks(`“${collection.name}” is private again`),
    );
  }

  const buttonState = { disabled: !isOnline, isLoading: publication.isPending };
  const footer =
    isPublic && !isDirty ? (
      <Button
        {...buttonState}
        variant="secondary"
        icon="lock-outline"
        label="Unpublish"
        onPress={confirmUnpublishing}
      />
    ) : (
      <Button {...buttonState} label={isPublic ? 'Save changes' : 'Publish'} onPress={publish} />
    );

  return (
    <ScrollScreen header={<Header title={isPublic ? 'Publishing' : 'Publish'} />} footer={footer}>
      {!isOnline && <Notice icon="cloud-off-outline" message="Publishing needs a connection." />}
      {isPublic ? (
        <PublicAddressCard collectionId={collection.id} />
      ) : (
        <Text color="textSecondary">
          Anyone will be able to find and read it. Check that nothing reveals where you keep things.
        </Text>
      )}
      <Section
        title="What a stranger sees"
        caption="Photos, quantities and barcodes are public too. Members, history and the trash are not."
      >
        <StrangerPreview collection={collection} publicFields={publicFields} />
      </Section>
      {fields.length > 0 && (
        <Section
          title="Members only"
          caption="Prices and fields you add later start as members only."
        >
          <CardList>
            {fields.map((field) => (
              <SwitchRow
                key={field.id}
                label={field.label}
                description={isMembersOnly(field) ? 'Only members see it' : 'Everyone sees it'}
                value={isMembersOnly(field)}
                style={styles.switchRow}
                onValueChange={(value) =>
                  setMembersOnlyEdits((edits) => ({ ...edits, [field.id]: value }))
                }
              />
            ))}
          </CardList>
        </Section>
      )}
      {!isPublic && (
        <Text variant="caption" color="textSecondary">
          By publishing, you agree to show nothing illegal, abusive or private to someone else.
          Collections that do are taken down.
        </Text>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
});
