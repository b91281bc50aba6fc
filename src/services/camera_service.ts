import type { ComponentType, Ref } from 'react';

import type { ProductCodeFormat } from '@domain/barcodes';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface ScannedCode {
  value: string;
  format: ProductCodeFormat | 'qr-code';
}

/** A camera view fills its parent, and handles tap-to-focus and pinch-to-zoom itself. */
export interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** The camera has started. */
  onReady(capabilities: { hasTorch: boolean }): void;
  /** The camera could not start, or has stopped. */
  onError(error: Error): void;
}

export interface PhotoCameraHandle {
  /** Returns the URI of a temporary file. */
  capturePhoto(): Promise<string>;
}

export interface PhotoCameraViewProps extends CameraViewProps {
  ref: Ref<PhotoCameraHandle>;
}

export interface ScannerViewProps extends CameraViewProps {
  /** Called for every frame that contains a code. */
  onCodeScanned(code: ScannedCode): void;
}

export interface CameraService {
  getPermission(): CameraPermission;
  /** Shows the system prompt, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Render the views only while the permission is granted. */
  PhotoView: ComponentType<PhotoCameraViewProps>;
  ScannerView: ComponentType<ScannerViewProps>;
}
