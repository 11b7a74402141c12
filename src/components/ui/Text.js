import { createContext, useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { FONTS } from './fonts.js';
import { makeStyles } from './theme.js';

const styles = StyleSheet.create({
  hero: { fontFamily: FONTS.strong, fontSize: 48, lineHeight: 54, letterSpacing: -1.5 },
  display: { fontFamily: FONTS.title, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: FONTS.title, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.title, fontSize: 19, lineHeight: 25 },
  figure: { fontFamily: FONTS.strong, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.strong, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.strong, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 15 },
  tabular: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
});

const useInks = makeStyles(({ isDark, shadow, flow, ...colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const HEADING_LEVELS = { display: 1, title: 1, heading: 2 };
// Type that is already large grows less, so that it still fits a line at 200%.
const MAX_SCALE = { hero: 1.25, display: 1.5, title: 1.6, heading: 1.8 };

export const LARGEST = 2;
export const LARGEST_PINNED = 1.4;

/** How far the text inside may grow. */
export const LargestText = createContext(LARGEST);

/** Around what stays put over a map or a list: at full size its text would leave no room for either. */
export const PinnedText = ({ children }) => <LargestText value={LARGEST_PINNED}>{children}</LargestText>;

/** `color` names a theme color. Numbers that change are `tabular`. */
export function Text({ variant = 'body', color = 'ink', tabular, center, style, ...props }) {
  const inks = useInks();
  const largest = useContext(LargestText);
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      maxFontSizeMultiplier={Math.min(MAX_SCALE[variant] ?? largest, largest)}
      style={[styles[variant], inks[color], tabular && styles.tabular, center && styles.center, style]}
      {...props}
    />
  );
}
