import { useRef, useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { FONTS } from './fonts.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { makeStyles, RADIUS, useTheme } from './theme.js';

const PROMPT = 'River, gauge or site number';
const SHORT_PROMPT = 'River or gauge';
const PROMPT_FITS_FROM_WIDTH = 290;
const LARGEST_TEXT = 1.3;

const useStyles = makeStyles((theme) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 4,
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: RADIUS.round,
    backgroundColor: theme.card,
  },
  floating: { boxShadow: theme.shadow },
  focused: { borderColor: theme.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 8,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: theme.ink,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
}));

export function SearchBox({ value, onChangeText, onFocus, floating, style, ...inputProps }) {
  const theme = useTheme();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const fitsPrompt = width / Math.min(fontScale, LARGEST_TEXT) >= PROMPT_FITS_FROM_WIDTH;
  const [focused, setFocused] = useState(false);
  const input = useRef(null);

  function clear() {
    onChangeText('');
    // Where searching is all there is to do, clearing means another search.
    if (inputProps.autoFocus) input.current.focus();
  }

  return (
    <View style={[styles.box, floating && styles.floating, focused && styles.focused, style]}>
      <Icon name="search" color="muted" />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label="Search gauges"
        placeholder={fitsPrompt ? PROMPT : SHORT_PROMPT}
        placeholderTextColor={theme.muted}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={120}
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label="Clear search" color="muted" size={20} onPress={clear} />
      )}
    </View>
  );
}
