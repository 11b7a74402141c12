import { useColorScheme } from 'react-native';
import { DARK, LIGHT } from '../../../src/components/ui/colors.js';

const TOKENS = ['background', 'card', 'line', 'ink', 'muted', 'accent', 'soft', 'notice', 'noticeGround'];

/** The app's colors as a style of CSS variables. */
export function useThemeVariables() {
  const colorScheme = useColorScheme();
  const theme = colorScheme === 'dark' ? DARK : LIGHT;
  return { colorScheme, ...Object.fromEntries(TOKENS.map((token) => [`--${token}`, theme[token]])) };
}
