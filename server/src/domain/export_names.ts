import { truncateText } from './text.ts';

/** The name of an exported file without its extension, such as `Coins 2027-01-11`. */
export function buildExportName(collectionName: string, date: Date): string {
  const safeName = collectionName
    .replace(/[\p{Cc}<>:"/\\|?*#%]+/gu, ' ')
    .replace(/^[\s.]+|\s+$/g, '');
  // File systems limit a name to 255 bytes, and these characters take three or four each.
  const baseName = /[\u0800-\uffff]/.test(safeName) ? truncateText(safeName, 50) : safeName;
  return `${baseName || 'Collection'} ${date.toISOString().slice(0, 10)}`;
}
