import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { useDatabaseQuery } from '@/hooks/use_database_query';
import { readLabels } from '@/hooks/use_labels';
import { useServices } from '@/hooks/use_services';
import type { LabelContainer } from '@/database/queries/label_containers';
import { encodeQrCode } from '@/printing/qr_code';
import { lightColors } from '@/theme/colors';
import { lightTheme, ThemeContext } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import type { Collection } from '@domain/model';

const CODE_SIZE = 124;

interface LabelPreviewProps {
  collection: Collection;
  container: LabelContainer;
}

/** One label as it prints: on white, in both themes. */
export function LabelPreview({ collection, container }: LabelPreviewProps): ReactElement {
  const { serverUrl } = useServices();
  const label = useDatabaseQuery({
    queryKey: ['labelPreview', collection.name, container],
    collectionId: collection.id,
    keepsPreviousData: true,
    read: (reader) => readLabels(reader, serverUrl, collection, [container]),
    isAffectedBy: (change) => change.haveContainersChanged,
  }).data?.[0];
  const code = useMemo(() => label && encodeQrCode(label.url), [label]);

  return (
    <ThemeContext value={lightTheme}>
      <View accessible role="img" aria-label={`Label of ${container.name}`} style={styles.label}>
        <Svg width={CODE_SIZE} height={CODE_SIZE} viewBox={code?.viewBox}>
          {code && <Path d={code.path} fill={lightColors.text} />}
        </Svg>
        <View style={styles.lines}>
          <Text variant="subheading" weight="bold" numberOfLines={3}>
            {label?.name}
          </Text>
          <View style={styles.rule} />
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {label?.location}
          </Text>
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: lightColors.outline,
    borderRadius: radius.card,
    backgroundColor: lightColors.surface,
  },
  lines: { flex: 1, gap: 6 },
  rule: { height: 2, backgroundColor: lightColors.accentDecoration },
});
