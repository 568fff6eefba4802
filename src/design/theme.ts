import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { DARK, LIGHT, type Colors } from './tokens';

export const DarkContext = createContext(false);

export function useDark(): boolean {
  return use(DarkContext);
}

export function useColors(): Colors {
  return useDark() ? DARK : LIGHT;
}

/** Makes a hook that gives these styles in the current theme. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors, dark: boolean) => Styles,
): () => Styles {
  const sheets = new Map<boolean, Styles>();
  const sheetFor = (dark: boolean): Styles => {
    const sheet = sheets.get(dark) ?? StyleSheet.create(build(dark ? DARK : LIGHT, dark));
    sheets.set(dark, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useDark());
  };
}
