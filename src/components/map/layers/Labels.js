import { memo } from 'react';
import { Text, View } from 'react-native';
import { LABEL } from '../../../../rules/map/labels.js';
import { FONTS } from '../../ui/fonts.js';
import { makeStyles } from '../../ui/theme.js';

const useStyles = makeStyles((theme) => ({
  label: {
    position: 'absolute',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  strong: {
    // The label's width is an estimate, and a number must never wrap or lose a digit to it.
    marginHorizontal: -16,
    textAlign: 'center',
    color: theme.ink,
    fontFamily: FONTS.strong,
    fontSize: LABEL.strongSize,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
  quiet: { color: theme.muted, fontFamily: FONTS.regular, fontSize: LABEL.quietSize },
}));

// A pan moves every label and changes none of their words.
const Words = memo(function Words({ strong, quiet }) {
  const styles = useStyles();
  return (
    <Text maxFontSizeMultiplier={LABEL.maxFontScale} style={styles.strong}>
      {strong}
      {quiet !== '' && <Text style={styles.quiet}>{` ${quiet}`}</Text>}
    </Text>
  );
});

/** Ordinary text, because Android lays out SVG text a glyph at a time. */
export function Labels({ labels }) {
  const styles = useStyles();
  return labels.map(({ gauge, strong, quiet, box }) => (
    <View key={gauge.siteId} testID={`label-${gauge.siteId}`} style={[styles.label, box]}>
      <Words strong={strong} quiet={quiet} />
    </View>
  ));
}
