import { StyleSheet } from 'react-native';
import { PALETTES, type Palette } from '../constants/theme';
import { usePreferences } from '../contexts/PreferencesContext';

export function useColors(): Palette {
  const { theme, gainColor } = usePreferences();
  return PALETTES[theme][gainColor];
}

/** Makes a hook that gives these styles in the current theme. Each theme's sheet is built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(stylesOf: (colors: Palette) => T): () => T {
  const sheets = new Map<Palette, T>();
  return function useStyles() {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(stylesOf(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
