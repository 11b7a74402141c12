import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { latestNormals } from '../../../rules/chart/content.js';
import { formatRange } from '../../../rules/gauges/range.js';
import { troutWords } from '../../../rules/gauges/water.js';
import { formatMeasure } from '../../../rules/units.js';
import { Text } from '../ui/Text.js';
import { useTheme } from '../ui/theme.js';
import { marksFor } from './marks.js';

const BAND = 'M-1 .5H17V9.5H-1Z';
const RULE = 'M1 5.5H16';

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 4, paddingTop: 4 },
  entry: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: 5 },
  title: { flexShrink: 1 },
});

function entriesOf(content, { shaded, labels, troutLine, isLog }, units) {
  const { param, range, forecast, estimate, stages } = content;
  const { usual, median } =
    shaded === 'flood' || shaded === 'range' ? { median: null } : latestNormals(content);
  const say = (value) => formatMeasure(param, value, units);
  const floods = labels.some(({ kind }) => kind === 'zone') ? [] : stages.slice(0, 1);
  const rangeMark = shaded === 'flood' ? { mark: 'rangeEdge', shape: RULE } : { mark: 'range', shape: BAND };
  return [
    usual && { mark: 'usual', shape: BAND, title: `Usual ${formatRange(usual, units)}` },
    median !== null && { mark: 'median', shape: RULE, title: `Median ${say(median)}` },
    range && { ...rangeMark, title: 'My range' },
    forecast.length > 0 && { mark: 'forecast', shape: RULE, title: 'Forecast' },
    estimate.length > 0 && { mark: 'estimate', shape: BAND, title: 'Creekword’s estimate, if dry' },
    troutLine !== '' && { mark: 'troutLine', shape: RULE, title: troutWords(units) },
    ...floods.map(({ name, value }) => ({ mark: 'floodKey', shape: BAND, title: `${name} ${say(value)}` })),
    isLog && { title: 'Log scale' },
  ].filter(Boolean);
}

/** Names the guides that have no label on the plot, with their levels, since some lie outside it. */
export const ChartKey = memo(function ChartKey({ content, layout, units }) {
  const marks = marksFor(useTheme());
  const entries = entriesOf(content, layout, units);
  if (entries.length === 0) return null;
  return (
    <View testID="chart-key" style={styles.key}>
      {entries.map(({ mark, shape, title }) => (
        <View key={title} style={styles.entry}>
          {mark && (
            <Svg width={16} height={10} aria-hidden>
              <Path d={shape} {...marks[mark]} />
            </Svg>
          )}
          <Text variant="tiny" color="muted" style={styles.title}>
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
});
