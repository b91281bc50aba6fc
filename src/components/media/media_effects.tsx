/** Mounted once while a user is signed in. */
export function MediaEffects(): null {
  return null;
}
