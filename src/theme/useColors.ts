import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { colorsByScheme, type Colors } from './theme';

/** Read from the system once, at the root, so that no label on a field listens for itself. */
export const SchemeContext =
  createContext<keyof typeof colorsByScheme>('light');

export const useColors = (): Colors =>
  colorsByScheme[useContext(SchemeContext)];

/** Builds a style sheet for light and for dark, and gives a hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(colorsByScheme.light)),
    dark: StyleSheet.create(build(colorsByScheme.dark)),
  };
  return function useStyles() {
    return sheets[useContext(SchemeContext)];
  };
}
