import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_DISPLAY_NAME_LENGTH } from '@domain/limits';
import { checkRequiredText, describeIssue } from '@domain/validation_issue';

import { describeError } from '@/api/error_messages';
import { Card } from '@/components/ui/card';
import { promptText } from '@/components/ui/dialogs';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSession } from '@/hooks/use_session';
import { createStyles } from '@/theme/create_styles';
import { radius, spacing } from '@/theme/tokens';

const PROMPT_MESSAGE = 'People you share a collection with see this name.';

function validateDisplayName(name: string): string | undefined {
  const [issue] = checkRequiredText('displayName', name, MAX_DISPLAY_NAME_LENGTH);
  return issue && describeIssue(issue);
}

export function ProfileCard(): ReactElement {
  const styles = useStyles();
  const { user, api, updateUser } = useSession();

  /** After a failed request, asks again with the typed name and the reason. */
  async function editDisplayName(initialValue: string, message: string): Promise<void> {
    const displayName = await promptText({
      title: 'Your name',
      message,
      label: 'Display name',
      initialValue,
      confirmLabel: 'Save',
      validate: validateDisplayName,
    });
    if (displayName === null || displayName === user.displayName) return;
    try {
      await updateUser(await api.request('patch', '/me', { body: { displayName } }));
    } catch (error) {
      await editDisplayName(displayName, describeError(error));
    }
  }

  return (
    <Card
      accessibilityLabel={`Change your name: ${user.displayName}, ${user.email}`}
      style={styles.card}
      onPress={() => editDisplayName(user.displayName, PROMPT_MESSAGE)}
    >
      <View style={styles.avatar}>
        <Text variant="heading" color="panelAccent" allowFontScaling={false}>
          {Array.from(user.displayName)[0]?.toUpperCase()}
        </Text>
      </View>
      <View style={styles.labels}>
        <Text variant="subheading" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {user.email}
        </Text>
      </View>
      <Icon name="pencil-outline" size={20} color="textSecondary" />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.panel,
  },
  labels: { flex: 1 },
}));
