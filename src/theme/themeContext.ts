import { createContext, useContext } from 'react';

import { colorsByScheme, type Colors, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useActiveColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Colors {
  return colorsByScheme[useActiveColorScheme()];
}

/** Builds a style sheet once per color scheme and returns a hook that selects the active one. */
export function createThemedStyles<Styles>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = {
    dark: buildStyles(colorsByScheme.dark),
    light: buildStyles(colorsByScheme.light),
  };
  return function useStyles() {
    return stylesByScheme[useActiveColorScheme()];
  };
}
