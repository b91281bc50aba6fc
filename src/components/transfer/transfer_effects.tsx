/** Mounted once while a user is signed in. */
export function TransferEffects(): null {
  return null;
}
