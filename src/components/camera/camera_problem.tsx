import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty_state';
import type { CameraState } from '@/hooks/use_camera';
import { useServices } from '@/hooks/use_services';

interface CameraProblemProps {
  camera: CameraState;
  /** Completes "Allow it in Settings to ...". */
  purpose: string;
  /** The way to continue without the camera. */
  children: ReactNode;
}

/** Explains a denied or failed camera, and renders nothing otherwise. */
export function CameraProblem(props: CameraProblemProps): ReactElement | null {
  const { camera, purpose, children } = props;
  const { system } = useServices();
  const problems = {
    denied: {
      title: 'Camera access is off',
      message: `Allow it in Settings to ${purpose}.`,
      action: { label: 'Open settings', onPress: () => system.openSettings() },
    },
    failed: {
      title: 'The camera did not start',
      message: 'Another app may be using it.',
      action: { label: 'Try again', onPress: camera.restart },
    },
  };
  if (camera.status !== 'denied' && camera.status !== 'failed') return null;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState illustration="camera" {...problems[camera.status]}>
        {children}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
