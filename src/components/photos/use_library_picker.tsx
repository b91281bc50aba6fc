import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/dialogs';
import { useModalLayer } from '@/components/ui/modal_layer';
import { ProgressBar } from '@/components/ui/progress_bar';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast';
import { useFormatters } from '@/hooks/use_formatters';
import { usePhotoImport } from '@/hooks/use_photo_import';
import { useServices } from '@/hooks/use_services';
import { createStyles } from '@/theme/create_styles';
import { spacing } from '@/theme/tokens';

interface LibraryPicker {
  /** Resolves to the ids of the stored photos; none when the user cancels or access is denied. */
  pickPhotos(maximumCount: number): Promise<string[]>;
  /** Covers the form during the import, so that it cannot be saved without its photos. */
  progressOverlay: ReactElement | null;
}

function ImportProgress({ progress }: { progress: number }): ReactElement {
  const styles = useStyles();
  useModalLayer(true, () => undefined);
  return (
    <Portal>
      <View style={styles.scrim}>
        <Card isPadded style={styles.card}>
          <Text variant="rowTitle">Adding photos…</Text>
          <ProgressBar label="Adding photos" progress={progress} />
        </Card>
      </View>
    </Portal>
  );
}

export function useLibraryPicker(): LibraryPicker {
  const { photoLibrary, system } = useServices();
  const { formatCount } = useFormatters();
  const importPhoto = usePhotoImport();
  const [progress, setProgress] = useState<number | null>(null);

  async function offerSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Photo access is off',
      message: 'Allow it in Settings to choose from your library. The camera still works.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await system.openSettings();
  }

  async function importPhotos(uris: string[]): Promise<string[]> {
    const photoIds: string[] = [];
    for (const [index, uri] of uris.entries()) {
      setProgress(index / uris.length);
      const photoId = await importPhoto(uri, { isSquare: false }).catch(() => null);
      if (photoId) photoIds.push(photoId);
    }
    setProgress(null);
    const failureCount = uris.length - photoIds.length;
    if (failureCount > 0) {
      showErrorToast(
        `${formatCount(failureCount, 'photo')} could not be added. The file may be damaged, or your phone full.`,
      );
    }
    return photoIds;
  }

  async function pickPhotos(maximumCount: number): Promise<string[]> {
    try {
      const result = await photoLibrary.pickPhotos(maximumCount);
      if (result.status === 'picked') return await importPhotos(result.uris);
      await offerSettings();
    } catch {
      showErrorToast('Your photo library could not be read. Try again.');
    }
    return [];
  }

  return {
    pickPhotos,
    progressOverlay: progress === null ? null : <ImportProgress progress={progress} />,
  };
}

const useStyles = createStyles(({ colors }) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: `${colors.scrim}8C`,
  },
  card: { gap: spacing.md },
}));
