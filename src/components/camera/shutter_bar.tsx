import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { PhotoImage } from '@/components/photos/photo_image';
import { Button } from '@/components/ui/button';
import { Touchable } from '@/components/ui/touchable';
import type { ItemPhoto } from '@/sync/photos/item_photos';
import { brandColors } from '@/theme/colors';
import { createStyles } from '@/theme/create_styles';
import { radius, spacing } from '@/theme/tokens';

interface ShutterBarProps {
  lastPhoto: ItemPhoto | undefined;
  canCapture: boolean;
  isCapturing: boolean;
  onCapture(): void;
  onDone(): void;
}

export function ShutterBar(props: ShutterBarProps): ReactElement {
  const { lastPhoto, canCapture, isCapturing, onCapture, onDone } = props;
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.start}>
        {lastPhoto && (
          <View style={styles.lastPhoto}>
            <PhotoImage photo={lastPhoto} />
          </View>
        )}
      </View>
      <Touchable
        aria-label="Take photo"
        disabled={!canCapture || isCapturing}
        style={styles.shutterRing}
        onPress={onCapture}
      >
        <View style={styles.shutter}>
          {isCapturing && <ActivityIndicator aria-hidden color={brandColors.navy} />}
        </View>
      </Touchable>
      <View style={styles.end}>
        <Button label="Done" size="compact" disabled={isCapturing} onPress={onDone} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'center' },
  start: { flex: 1 },
  end: { flex: 1, alignItems: 'flex-end' },
  lastPhoto: { width: 52, height: 52, borderRadius: radius.control, overflow: 'hidden' },
  shutterRing: {
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radius.pill,
  },
  shutter: {
    width: 62,
    height: 62,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));
