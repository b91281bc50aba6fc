/** The name of an exported file without its extension, such as `Coins 2027-01-11`. */
export function buildExportName(collectionName: string, date: Date): string {
  const safeName = collectionName
    .replace(/[\p{Cc}<>:"/\\|?*#%]+/gu, ' ')
    .replace(/^[\s.]+|\s+$/g, '');
  return `${Array.from(safeName).slice(0, 50).join('') || 'Collection'} ${date.toISOString().slice(0, 10)}`;
}
