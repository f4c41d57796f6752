import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, lightColors } from './tokens';

export * from './tokens';

export const ColorsContext = createContext<Colors>(lightColors);

export const useColors = () => useContext(ColorsContext);

/** Makes a `useStyles` hook. The sheet is built once for each colour scheme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles & StyleSheet.NamedStyles<any>,
) {
  const sheets = new Map<Colors, Styles>();
  const sheetFor = (colors: Colors) => {
    if (!sheets.has(colors)) {
      sheets.set(colors, StyleSheet.create(build(colors)));
    }
    return sheets.get(colors)!;
  };
  return function useStyles() {
    return sheetFor(useColors());
  };
}
