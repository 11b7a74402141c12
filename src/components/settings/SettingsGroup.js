import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { LIGHT } from '../ui/colors.js';
import { Icon } from '../ui/Icon.js';
import { Segmented } from '../ui/Segmented.js';
import { Text } from '../ui/Text.js';
import { useTheme } from '../ui/theme.js';
import { Touchable } from '../ui/Touchable.js';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  words: { flex: 1 },
  label: { flex: 1, flexDirection: 'row' },
  choice: { alignSelf: 'center' },
});

export { Section as SettingsGroup } from '../ui/Section.js';

function Words({ title, detail, warning }) {
  return (
    <View style={styles.words}>
      <Text variant="strong">{title}</Text>
      {detail && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
      {warning && (
        <Text variant="caption" color="notice">
          {warning}
        </Text>
      )}
    </View>
  );
}

export function ActionRow({ icon, title, detail, warning, onPress, disabled }) {
  return (
    <Touchable
      label={title}
      accessibilityHint={[detail, warning].filter(Boolean).join('. ')}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.row}
    >
      <Icon name={icon} size={22} color="accent" />
      <Words title={title} detail={detail} warning={warning} />
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

/** The words are part of the target. */
export function SwitchRow({ title, detail, on, disabled, onChange }) {
  const { accent, muted } = useTheme();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!on)}
        style={styles.label}
      >
        <Words title={title} detail={detail} />
      </Pressable>
      <Switch
        aria-label={title}
        value={on}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: muted, true: accent }}
        thumbColor={LIGHT.card}
        activeThumbColor={LIGHT.card}
        ios_backgroundColor={muted}
      />
    </View>
  );
}

export function ChoiceRow({ title, detail, ...choice }) {
  return (
    <View style={styles.row}>
      <Words title={title} detail={detail} />
      <Segmented label={title} style={styles.choice} {...choice} />
    </View>
  );
}
