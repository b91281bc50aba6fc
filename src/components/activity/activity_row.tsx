import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CollectionGlyph } from '@/components/ui/collection_glyph';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useInputLocale } from '@/hooks/use_input_locale';
import { useServices } from '@/hooks/use_services';
import { useSession } from '@/hooks/use_session';
import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/tokens';
import type { Activity } from '@domain/activity';
import type { CollectionColor, Field } from '@domain/model';

import {
  type ChangeText,
  describeActivity,
  describeChange,
  getSpokenChange,
} from './activity_text';

const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' } as const;

/** By the second part of the activity's kind. */
const ACTION_ICONS: Record<string, IconName> = {
  create: 'plus',
  delete: 'trash-can-outline',
  import: 'tray-arrow-down',
  restore: 'restore',
};

function ChangeLine(change: ChangeText): ReactElement {
  const { label, oldText, newText } = change;
  return (
    <Text
      variant="label"
      weight="regular"
      color="textSecondary"
      numberOfLines={4}
      aria-label={getSpokenChange(change)}
    >
      {`${label}: `}
      {oldText !== null && <Text style={newText === null && styles.removed}>{oldText}</Text>}
      {oldText !== null && newText !== null && ' → '}
      {newText !== null && (
        <Text color="text" weight="medium">
          {newText}
        </Text>
      )}
      {oldText === null && newText === null && 'cleared'}
    </Text>
  );
}

interface ActivityRowProps {
  activity: Activity;
  color: CollectionColor;
  fields: Field[];
  /** Opens the subject, when it is an item or a container. */
  onPress?: () => void;
}

export function ActivityRow({ activity, color, fields, onPress }: ActivityRowProps): ReactElement {
  const { locale } = useServices();
  const { user } = useSession();
  const { separators } = useInputLocale();
  const { action, subject } = describeActivity(activity, separators);
  const author = activity.userId === user.id ? 'You' : (activity.userName ?? 'A former member');
  const iconName = ACTION_ICONS[activity.kind.split('.')[1] ?? ''] ?? 'pencil-outline';
  const Row = onPress ? Touchable : View;

  return (
    <Row style={styles.row} testID="activity-row" {...(onPress && { onPress })}>
      <CollectionGlyph color={color} iconName={iconName} size={36} />
      <View style={styles.lines}>
        <Text numberOfLines={3}>
          <Text weight="semibold">{author}</Text> {action} <Text weight="semibold">{subject}</Text>
        </Text>
        {activity.changes.map((change, index) => (
          <ChangeLine key={index} {...describeChange(change, fields, separators)} />
        ))}
        <Text variant="caption" color="textSecondary">
          {new Date(activity.createdAt).toLocaleTimeString(locale.languageTag, TIME_FORMAT)}
        </Text>
      </View>
      {onPress && <Icon name="chevron-right" size={22} color="textSecondary" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: 10 },
  lines: { flex: 1, gap: 2 },
  removed: { textDecorationLine: 'line-through' },
});
