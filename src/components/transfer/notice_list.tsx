import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeImportNote, type ImportNote } from '@domain/import_notes';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/tokens';

import { Section } from './section';

const COLLAPSED_COUNT = 3;

/** What the import did not take exactly as written. */
export function NoticeList({ notices }: { notices: readonly ImportNote[] }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (notices.length === 0) return null;
  const shownNotices = isExpanded ? notices : notices.slice(0, COLLAPSED_COUNT);
  return (
    <Section title="Good to know">
      <Card isPadded>
        {shownNotices.map((note) => (
          <View key={`${note.code}:${note.column}`} style={styles.row}>
            <Icon name="information-outline" size={18} color="accentText" />
            <Text variant="label" weight="regular" style={styles.text}>
              {describeImportNote(note)}
            </Text>
          </View>
        ))}
        {shownNotices.length < notices.length && (
          <Button
            variant="text"
            size="compact"
            label={`Show all ${notices.length}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
