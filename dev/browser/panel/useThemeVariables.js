import { useFonts } from 'expo-font';
import { useColorScheme } from 'react-native';
import { DARK, LIGHT } from '../../../src/components/ui/colors.js';
import { FONT_FILES, FONTS } from '../../../src/components/ui/fonts.js';

const COLORS = ['background', 'card', 'line', 'ink', 'muted', 'accent', 'soft', 'notice', 'noticeGround'];

/** The app's colors and fonts as a style of CSS variables. */
export function useThemeVariables() {
  useFonts(FONT_FILES);
  const colorScheme = useColorScheme();
  const theme = colorScheme === 'dark' ? DARK : LIGHT;
  const variables = [...COLORS.map((name) => [name, theme[name]]), ...Object.entries(FONTS)];
  return { colorScheme, ...Object.fromEntries(variables.map(([name, value]) => [`--${name}`, value])) };
}
