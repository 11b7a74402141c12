// The kinds of row in a Section.
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { LIGHT } from './colors.js';
import { Icon } from './Icon.js';
import { Segmented } from './Segmented.js';
import { Text } from './Text.js';
import { useTheme } from './theme.js';
import { Touchable } from './Touchable.js';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  words: { flex: 1 },
  label: { flex: 1, flexDirection: 'row' },
  choice: { alignSelf: 'center', marginVertical: -6 },
});

function Words({ title, detail, warning }) {
  return (
    <View style={styles.words}>
      <Text variant="strong">{title}</Text>
      {Boolean(detail) && (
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

/** A child goes at the far end. */
export function InfoRow({ icon, title, detail, children }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={22} color="accent" />
      <Words title={title} detail={detail} />
      {children}
    </View>
  );
}

/** `label` is spoken in place of all its words. */
export function ActionRow({ icon, title, detail, warning, label, onPress, disabled }) {
  return (
    <Touchable
      label={label ?? title}
      accessibilityHint={label ? undefined : [detail, warning].filter(Boolean).join('. ')}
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
