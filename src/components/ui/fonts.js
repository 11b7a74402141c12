import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_FILES = { Fraunces_600SemiBold, Inter_400Regular, Inter_600SemiBold, ...Ionicons.font };

export const FONTS = {
  title: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
};
