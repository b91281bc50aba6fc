import * as iconPaths from '@mdi/js';

/** Inline SVG for a Material Design icon, by its kebab-case `name`. */
export function renderIcon(name: string): string {
  const exportName = `mdi-${name}`.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
  const path = (iconPaths as Record<string, unknown>)[exportName];
  if (typeof path !== 'string') throw new Error(`@mdi/js has no icon named ${name}.`);
  return `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>`;
}
