import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useTheme } from './theme.js';

/** Decoration only: the control or row around it carries the name. */
export const Icon = memo(function Icon({ name, size = 20, color = 'ink', style }) {
  return <Ionicons name={name} size={size} color={useTheme()[color]} style={style} aria-hidden />;
});
