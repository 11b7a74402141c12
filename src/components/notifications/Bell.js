import { Icon } from '../ui/Icon.js';
import { IconButton } from '../ui/IconButton.js';

export const BELL_WORDS = { off: 'Notify me', on: 'Notifications on', inactive: 'Notifications not active' };

export const BELL_ICONS = {
  off: 'notifications-outline',
  on: 'notifications',
  inactive: 'notifications-off',
};

export function Bell({ state, onPress }) {
  const color = state === 'inactive' ? 'notice' : 'accent';
  return <IconButton icon={BELL_ICONS[state]} label={BELL_WORDS[state]} color={color} onPress={onPress} />;
}

/** The small mark after a river's name. */
export function BellMark({ state }) {
  if (state === 'off') return null;
  return <Icon name={BELL_ICONS[state]} size={13} color={state === 'inactive' ? 'notice' : 'muted'} />;
}
