/** Mounted once while a user is signed in. */
export function SharingEffects(): null {
  return null;
}
