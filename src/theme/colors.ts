import type { CollectionColor } from '@domain/model';

export const brandColors = { navy: '#19283F', brass: '#E3C878', ivory: '#FCFAF0' } as const;

export const lightColors = {
  background: '#FCFAF0',
  surface: '#FFFFFF',
  surfaceVariant: '#F2EEDD',
  text: '#19283F',
  textSecondary: '#5A6473',
  divider: '#E4DFCA',
  outline: '#8A8878',
  primary: '#19283F',
  onPrimary: '#E3C878',
  accentText: '#7D6420',
  /** Never used for text: its contrast is too low. */
  accentDecoration: '#A98D3C',
  error: '#B3372B',
  onError: '#FFFFFF',
  errorTint: '#F4DFD3',
  onErrorTint: '#8A3F24',
  success: '#2F5D46',
  selectedTint: '#DCE8DC',
  onSelectedTint: '#2F5D46',
  /** Behind a search match and the active tab. */
  highlight: '#F3E8C4',
  /** The summary strip and the toast, which stay dark in both themes. */
  panel: '#19283F',
  onPanel: '#F3EFDF',
  panelAccent: '#E3C878',
  track: '#CFC9B2',
  scrim: '#0F1826',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#0F1826',
  surface: '#182437',
  surfaceVariant: '#213049',
  text: '#F3EFDF',
  textSecondary: '#A3ADBC',
  divider: '#2A3A54',
  outline: '#6B7990',
  primary: '#E3C878',
  onPrimary: '#19283F',
  accentText: '#E3C878',
  accentDecoration: '#A98D3C',
  error: '#FF9A8D',
  onError: '#19283F',
  errorTint: '#4A2A22',
  onErrorTint: '#F4DFD3',
  success: '#9CCBAE',
  selectedTint: '#2F5D46',
  onSelectedTint: '#DCE8DC',
  highlight: '#4A4223',
  panel: '#263755',
  onPanel: '#F3EFDF',
  panelAccent: '#E3C878',
  track: '#3B4C68',
  scrim: '#000000',
};

export interface CollectionPalette {
  tint: string;
  /** Text and icons on `tint`. */
  text: string;
  /** Lines and chart bars. */
  accent: string;
}

export type CollectionPalettes = Record<CollectionColor, CollectionPalette>;

export const lightCollectionColors: CollectionPalettes = {
  sage: { tint: '#DCE8DC', text: '#2F5D46', accent: '#5E9478' },
  terracotta: { tint: '#F4DFD3', text: '#8A3F24', accent: '#C4704B' },
  blue: { tint: '#DCE5F2', text: '#2B4C7E', accent: '#5A7DB5' },
  plum: { tint: '#EBDDEA', text: '#663A66', accent: '#9A699A' },
  ochre: { tint: '#F3E8C4', text: '#6E5611', accent: '#A98D3C' },
  teal: { tint: '#D6E9E8', text: '#1F5C61', accent: '#4A9296' },
};

function invertPalette({ tint, text, accent }: CollectionPalette): CollectionPalette {
  return { tint: text, text: tint, accent };
}

export const darkCollectionColors: CollectionPalettes = {
  sage: invertPalette(lightCollectionColors.sage),
  terracotta: invertPalette(lightCollectionColors.terracotta),
  blue: invertPalette(lightCollectionColors.blue),
  plum: invertPalette(lightCollectionColors.plum),
  ochre: invertPalette(lightCollectionColors.ochre),
  teal: invertPalette(lightCollectionColors.teal),
};
