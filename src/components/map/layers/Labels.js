import { memo } from 'react';
import { Text, View } from 'react-native';
import { Path } from 'react-native-svg';
import { LABEL } from '../../../../rules/map/labels.js';
import { FONTS } from '../../ui/fonts.js';
import { makeStyles, useTheme } from '../../ui/theme.js';

// In the dark a card is the color of the land.
const groundOf = (theme) => (theme.isDark ? theme.line : theme.card);

const useStyles = makeStyles((theme) => ({
  label: {
    position: 'absolute',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: groundOf(theme),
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

/** Stems are stout and in their dot's color: a thin dark one would read as a minus sign. */
export const LabelStems = memo(function LabelStems({ stems }) {
  const { flow } = useTheme();
  return stems.map(({ name, flowClass, path }) => (
    <Path key={name} d={path} stroke={flow[flowClass]} strokeWidth={3.5} strokeLinecap="butt" />
  ));
});

// A new fix, the clock or a report rebuilds the scene and moves hardly any label.
const Label = memo(function Label({ siteId, strong, quiet, left, top, width, height }) {
  return (
    <View testID={`label-${siteId}`} style={[useStyles().label, { left, top, width, height }]}>
      <Words strong={strong} quiet={quiet} />
    </View>
  );
});

/** Ordinary text, because Android lays out SVG text a glyph at a time. */
export const Labels = memo(function Labels({ labels }) {
  return labels.map(({ gauge: { siteId }, strong, quiet, box }) => (
    <Label key={siteId} siteId={siteId} strong={strong} quiet={quiet} {...box} />
  ));
});
