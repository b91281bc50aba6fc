/**
 * Makes a name that contains user text usable with expo-file-system. Besides what file systems
 * refuse, it replaces `[`, `]` and `^`: Android parses the path as a `java.net.URI`, which throws.
 */
export function toSafeFileName(fileName: string): string {
  return fileName
    .replace(/[\\/:*?"<>|%#^]/g, '-')
    .replaceAll('[', '(')
    .replaceAll(']', ')');
}
