import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Palette, PALETTES } from './palette';

export * from './measures';
export * from './palette';

export const PaletteContext = createContext(PALETTES.light);

export const usePalette = () => useContext(PaletteContext);

/** Gives a hook for styles that are built once for each palette. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  describe: (palette: Palette) => T,
): () => T {
  const built = new Map<Palette, T>();
  return function useStyles() {
    const palette = usePalette();
    const styles = built.get(palette) ?? StyleSheet.create(describe(palette));
    built.set(palette, styles);
    return styles;
  };
}
