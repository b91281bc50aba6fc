/** For a route whose large response PostgreSQL has already shaped; its schema only documents it. */
export function compileUncheckedSerializer(): (data: unknown) => string {
  return JSON.stringify;
}
