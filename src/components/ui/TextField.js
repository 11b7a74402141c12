import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { FONTS } from './fonts.js';
import { Text } from './Text.js';
import { makeStyles, RADIUS, useTheme } from './theme.js';
import { useSpokenOnIos } from './useSpokenOnIos.js';

const useStyles = makeStyles((theme) => ({
  field: { gap: 6 },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: RADIUS.control,
    backgroundColor: theme.card,
    color: theme.ink,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  focused: { borderColor: theme.accent, outlineStyle: 'solid', outlineWidth: 1, outlineColor: theme.accent },
  invalid: { borderColor: theme.notice, outlineColor: theme.notice },
}));

/** A label above any control, with an `aside` (a counter, a unit) and its `error` beneath. */
export function Field({ label, aside, error, style, children }) {
  const styles = useStyles();
  useSpokenOnIos(error);
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labels}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        {aside && (
          <Text variant="caption" color={error ? 'notice' : 'muted'} tabular>
            {aside}
          </Text>
        )}
      </View>
      {children}
      {error && (
        <Text role="alert" aria-live="polite" variant="label" color="notice">
          {error}
        </Text>
      )}
    </View>
  );
}

export function TextField({ label, aside, error, style, ...inputProps }) {
  const theme = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} aside={aside} error={error} style={style}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        // A long note grows. If it scrolled instead, iOS would leave it under the keyboard.
        scrollEnabled={!inputProps.multiline}
        placeholderTextColor={theme.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          focused && styles.focused,
          error && styles.invalid,
        ]}
        {...inputProps}
      />
    </Field>
  );
}
