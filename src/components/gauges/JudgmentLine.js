import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';

const ICONS = {
  flood: 'warning',
  alert: 'warning',
  rising: 'trending-up',
  high: 'alert-circle-outline',
  above: 'arrow-up',
  below: 'arrow-down',
  within: 'checkmark',
  later: 'time-outline',
  unchecked: 'help-circle-outline',
};

const PLAIN_COLORS = { within: 'accent', info: 'muted' };

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 4 },
  icon: { marginTop: 2 },
  words: { flexShrink: 1 },
});

/** The short words of a `judgeGauge` or `judgeDay`, in its tone. Nothing is drawn where it has none. */
export function JudgmentLine({ judgment: { tone, kind, short }, style }) {
  if (!short) return null;
  // A river that is on its way into range is news to wait for, not to beware of.
  const color = tone === 'plain' || kind === 'later' ? (PLAIN_COLORS[kind] ?? 'ink') : tone;
  return (
    <View style={[styles.line, style]}>
      {ICONS[kind] && <Icon name={ICONS[kind]} size={14} color={color} style={styles.icon} />}
      <Text variant={color === 'muted' ? 'caption' : 'label'} color={color} style={styles.words}>
        {short}
      </Text>
    </View>
  );
}
