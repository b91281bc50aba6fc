import { expect, type Download } from '@playwright/test';

import type { ServerProcess } from '../../test/support/server_process';
import type { Device } from './device';

/** Taps `buttonName` and picks a file with this name and content. */
export async function pickFile(
  device: Device,
  buttonName: string | RegExp,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const chooser = device.page.waitForEvent('filechooser');
  await device.tap(buttonName);
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Taps `buttonName` and returns the file that the app hands to the share sheet. */
export async function receiveFile(device: Device, buttonName: RegExp): Promise<Download> {
  const download = device.page.waitForEvent('download');
  await device.tap(buttonName);
  return download;
}

export async function openCollectionTool(
  device: Device,
  collectionName: string,
  tool: string,
): Promise<void> {
  await device.open(collectionName);
  await device.tap('More');
  await device.tap(tool);
}

export async function connectDrive(device: Device): Promise<void> {
  await device.tap('Connect Google Drive');
  await expect(device.getButton('Disconnect Google Drive')).toBeVisible();
}

/** Makes the Drive stand-in refuse its next request. */
export async function fillDrive(server: ServerProcess): Promise<void> {
  const fault = { status: 403, reason: 'storageQuotaExceeded', count: 1 };
  await server.request('POST', '/dev/drive/faults', undefined, fault);
}
