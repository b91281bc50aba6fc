import { Fragment, type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { PathEntry } from '@/database/queries/container_paths';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

/** Depth is unlimited, so a longer path collapses its start into one entry. */
const MAX_PATH_ENTRIES = 20;

interface BreadcrumbProps {
  collection: PathEntry;
  /** The containers below the root. */
  path: readonly PathEntry[];
  onSelect: (containerId: string) => void;
  /** Whether the last entry is a link too, as it is on an item. */
  isLastSelectable?: boolean;
}

function listEntries(collection: PathEntry, path: readonly PathEntry[]): PathEntry[] {
  const collapsedEntry = path[path.length - MAX_PATH_ENTRIES - 1];
  const collapsed = collapsedEntry ? [{ id: collapsedEntry.id, name: '…' }] : [];
  return [collection, ...collapsed, ...path.slice(-MAX_PATH_ENTRIES)];
}

/** Scrolls horizontally, and shows its end first. */
export function Breadcrumb({
  collection,
  path,
  onSelect,
  isLastSelectable = false,
}: BreadcrumbProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const entries = listEntries(collection, path);

  return (
    <ScrollView
      ref={scrollView}
      testID="breadcrumb"
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.content}
      style={styles.scrollView}
    >
      {entries.map(({ id, name }, index) => {
        const isLast = index === entries.length - 1;
        const text = (
          <Text
            variant="label"
            color={isLast ? 'accentText' : 'textSecondary'}
            weight={isLast ? 'semibold' : 'regular'}
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </Text>
        );
        return (
          <Fragment key={id}>
            {index > 0 && <Icon name="chevron-right" size={16} color="textSecondary" />}
            {isLast && !isLastSelectable ? (
              text
            ) : (
              <Touchable role="link" hitSlop={8} onPress={() => onSelect(id)} style={styles.link}>
                {text}
              </Touchable>
            )}
          </Fragment>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { alignItems: 'center', gap: 4, minHeight: MIN_TOUCH_SIZE },
  link: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  name: { maxWidth: 220 },
});
