import { createContext, use } from 'react';

import {
  type CollectionPalettes,
  type Colors,
  darkCollectionColors,
  darkColors,
  lightCollectionColors,
  lightColors,
} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  collectionColors: CollectionPalettes;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  collectionColors: lightCollectionColors,
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  collectionColors: darkCollectionColors,
};

/** A screen that is always dark, such as the camera, provides `darkTheme` to its children. */
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}
