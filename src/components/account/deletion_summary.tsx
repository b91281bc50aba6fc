import type { ReactElement } from 'react';

import type { AccountDeletionSummary } from '@/api/account_deletion';
import { Section } from '@/components/sharing/section';
import { CardList } from '@/components/ui/card';
import { CollectionGlyph } from '@/components/ui/collection_glyph';
import { ListRow } from '@/components/ui/list_row';
import { useFormatters } from '@/hooks/use_formatters';

type Members = AccountDeletionSummary['ownedCollections'][number]['members'];

function describeMembers(members: Members): string {
  if (members.length === 0) return 'No other members';
  return `Shared with ${members.map(({ displayName, email }) => `${displayName} (${email})`).join(', ')}`;
}

/** Names everything that deleting the account removes, and what it leaves. */
export function DeletionSummary({ summary }: { summary: AccountDeletionSummary }): ReactElement {
  const { formatCount } = useFormatters();
  const { ownedCollections, sharedCollectionCount } = summary;
  return (
    <>
      <Section
        title="Deleted for good"
        caption={
          ownedCollections.length > 0
            ? 'To keep a copy, open a collection and choose Backup first.'
            : undefined
        }
      >
        <CardList>
          {ownedCollections.map(({ id, name, color, icon, itemCount, members }) => (
            <ListRow
              key={id}
              leading={<CollectionGlyph color={color} icon={icon} />}
              title={name}
              subtitle={`${formatCount(itemCount, 'item')} · ${describeMembers(members)}`}
            />
          ))}
          <ListRow
            leading={<CollectionGlyph color="blue" iconName="account-outline" />}
            title="Your profile"
            subtitle="Your name, passkeys and sign-ins"
          />
        </CardList>
      </Section>
      {sharedCollectionCount > 0 && (
        <Section title="Kept">
          <CardList>
            <ListRow
              leading={<CollectionGlyph color="sage" iconName="account-multiple-outline" />}
              title={`${formatCount(sharedCollectionCount, 'collection')} shared with you`}
              subtitle="Your items stay, without your name"
            />
          </CardList>
        </Section>
      )}
    </>
  );
}
