import { memo } from 'react';
import { Text, View } from 'react-native';
import { Path } from 'react-native-svg';
import { LABEL } from '../../../../rules/map/labels.js';
import { flowClassOfMarker } from '../../../../rules/map/markers.js';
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
  line: { textAlign: 'center', includeFontPadding: false },
  // The label's width is an estimate, and a number or a warning must never wrap or be cut short by it.
  whole: { marginHorizontal: -16 },
  small: { fontSize: LABEL.quietSize, lineHeight: LABEL.lineHeight },
  danger: { color: theme.danger, fontFamily: FONTS.strong },
  strong: {
    color: theme.ink,
    fontFamily: FONTS.strong,
    fontSize: LABEL.strongSize,
    fontVariant: ['tabular-nums'],
  },
  quiet: { color: theme.muted, fontFamily: FONTS.regular, fontSize: LABEL.quietSize },
}));

/** Stems are stout and in their mark's color: a thin dark one would read as a minus sign. */
export function LabelStems({ labels }) {
  const theme = useTheme();
  const paths = {};
  for (const { mark, stem } of labels) {
    const color = mark.spot ? theme.accent : (theme.flow[flowClassOfMarker(mark.marker)] ?? theme.floodMark);
    paths[color] = (paths[color] ?? '') + stem;
  }
  return Object.entries(paths).map(([color, path]) => (
    <Path key={color} d={path} stroke={color} strokeWidth={3} strokeLinecap="butt" />
  ));
}

const Line = (props) => <Text maxFontSizeMultiplier={LABEL.maxFontScale} {...props} />;

// A new fix, the clock or a report rebuilds the scene and changes hardly any label.
const Label = memo(function Label({ testID, strong, quiet, danger, name, ...box }) {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.label, box]}>
      {Boolean(strong) && (
        <Line style={[styles.line, styles.whole, styles.strong]}>
          {strong}
          {Boolean(quiet) && <Text style={styles.quiet}>{` ${quiet}`}</Text>}
        </Line>
      )}
      {Boolean(danger) && (
        <Line style={[styles.line, styles.whole, styles.small, styles.danger]}>{danger}</Line>
      )}
      {Boolean(name) && (
        <Line numberOfLines={1} style={[styles.line, styles.small, styles.quiet]}>
          {name}
        </Line>
      )}
    </View>
  );
});

/** Ordinary text, because Android lays out SVG text a glyph at a time. */
export function Labels({ labels }) {
  return labels.map(({ mark: { gauge, spot }, text, box }) => {
    const id = gauge ? `label-${gauge.siteId}` : `spot-label-${spot.id}`;
    return <Label key={id} testID={id} {...text} {...box} />;
  });
}
