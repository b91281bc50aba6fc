/** The builds that may use this domain's passkeys and open its links. */
export interface AppIdentities {
  ios?: { teamId: string; bundleId: string };
  /** Each fingerprint is a signing certificate's SHA-256 as colon-separated hexadecimal bytes. */
  android?: { packageName: string; certificateFingerprints: string[] };
}

/** iOS reports the site's origin in a passkey response, and Android its signing certificate. */
export function listPasskeyOrigins(publicUrl: string, { android }: AppIdentities): string[] {
  const androidOrigins = (android?.certificateFingerprints ?? []).map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
    return `android:apk-key-hash:${hash}`;
  });
  return [publicUrl, ...androidOrigins];
}
