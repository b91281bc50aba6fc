import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { CameraProblem } from '@/components/camera/camera_problem';
import { DarkScreen } from '@/components/camera/dark_screen';
import { TorchButton } from '@/components/camera/torch_button';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon_button';
import { useAnnouncement } from '@/components/ui/use_announcement';
import { useCamera } from '@/hooks/use_camera';
import { useIsOnline } from '@/hooks/use_is_online';
import { useServices } from '@/hooks/use_services';
import { parseAppLink, type LinkRoute } from '@/navigation/app_links';
import type { ScannedCode } from '@/services/camera_service';
import { parseBarcode } from '@domain/barcodes';

import { ManualCodeSheet } from './manual_code_sheet';
import { createScanFilter } from './scan_filter';
import { ScanFrame } from './scan_frame';

const FOREIGN_QR_HINT_DURATION_MS = 3000;

interface ScannerProps {
  /** Codes are ignored while a result is shown. */
  isPaused?: boolean;
  /** Whether to mention that lookups need the network. */
  usesLookup?: boolean;
  footer?: ReactNode;
  /** Receives a valid product code, scanned or typed. */
  onProductCode(code: string): void;
  /** Without it, QR codes are ignored. */
  onLabel?(route: LinkRoute): void;
}

export function Scanner(props: ScannerProps): ReactElement {
  const { isPaused = false, usesLookup = false, footer, onProductCode, onLabel } = props;
  const { camera: cameraService, haptics, serverUrl } = useServices();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const camera = useCamera(isFocused);
  const [isNewSighting] = useState(createScanFilter);
  const [isTyping, setIsTyping] = useState(false);
  const [hasSeenForeignQr, setHasSeenForeignQr] = useState(false);

  useEffect(() => {
    if (!hasSeenForeignQr) return;
    const timer = setTimeout(() => setHasSeenForeignQr(false), FOREIGN_QR_HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasSeenForeignQr]);

  function handleQrCode(value: string): void {
    if (!onLabel) return;
    const route = parseAppLink(value, serverUrl);
    if (!route) return setHasSeenForeignQr(true);
    haptics.play('success');
    onLabel(route);
  }

  function handleScannedCode({ value, format }: ScannedCode): void {
    if (!isNewSighting(value) || isPaused || isTyping) return;
    if (format === 'qr-code') return handleQrCode(value);
    const parsed = parseBarcode(value, format);
    if (!parsed.isValid) return;
    haptics.play('success');
    onProductCode(parsed.code);
  }

  function getHint(): string {
    if (hasSeenForeignQr) return 'That QR code is not one of your labels';
    if (usesLookup && !isOnline) return 'Offline: finds your own items only';
    return onLabel ? 'Point at a barcode or a label' : 'Point at one barcode after another';
  }

  useAnnouncement(camera.status === 'available' ? getHint() : undefined);

  const backdrop = camera.status === 'available' && (
    <>
      <cameraService.ScannerView {...camera.viewProps} onCodeScanned={handleScannedCode} />
      <ScanFrame hint={getHint()} />
    </>
  );
  const actions = (
    <>
      <TorchButton torch={camera.torch} />
      {camera.status === 'available' && (
        <IconButton
          icon="keyboard-outline"
          label="Type a barcode"
          onPress={() => setIsTyping(true)}
        />
      )}
    </>
  );

  return (
    <>
      <DarkScreen
        isFocused={isFocused}
        backdrop={backdrop}
        header={<Header leading="close" title="Scan" actions={actions} />}
        footer={footer}
      >
        <CameraProblem camera={camera} purpose="scan barcodes and labels">
          <Button variant="secondary" label="Type a barcode" onPress={() => setIsTyping(true)} />
        </CameraProblem>
      </DarkScreen>
      <ManualCodeSheet
        isOpen={isTyping}
        onClose={() => setIsTyping(false)}
        onSubmit={onProductCode}
      />
    </>
  );
}
