import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT } from './colors.js';

export const MARGIN = 16;
export const RADIUS = { control: 14, card: 16, round: 999 };
export const TOUCH_TARGET = 44;

const ThemeContext = createContext(LIGHT);

/** Follows the system with one listener, where a hook in every Text would add hundreds. */
export function SystemTheme({ children }) {
  return <ThemeContext value={useColorScheme() === 'dark' ? DARK : LIGHT}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);

/** Turns `theme => styles` into a hook that gives the current theme's style sheet. */
export function makeStyles(stylesFor) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(stylesFor(theme)));
    return sheets.get(theme);
  };
}
