import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { latestNormals } from '../../../rules/chart/content.js';
import { formatRange } from '../../../rules/gauges/range.js';
import { formatMeasure } from '../../../rules/units.js';
import { Text } from '../ui/Text.js';
import { useTheme } from '../ui/theme.js';
import { marksFor } from './marks.js';

const BAND = 'M-1 .5H17V9.5H-1Z';
const RULE = 'M1 5.5H16';

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 4, paddingTop: 10 },
  entry: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: 5 },
  title: { flexShrink: 1 },
});

function entriesOf(content, units) {
  const { param, range, forecast, stages } = content;
  const { usual, median } = latestNormals(content);
  return [
    usual && { mark: 'usual', shape: BAND, title: `Usual ${formatRange(usual, units)}` },
    median !== null && {
      mark: 'median',
      shape: RULE,
      title: `Median ${formatMeasure(param, median, units)}`,
    },
    range && { mark: 'range', shape: BAND, title: 'My range' },
    forecast.length > 0 && { mark: 'forecast', shape: RULE, title: 'Forecast' },
    ...stages.map(({ name, value }) => ({
      mark: 'stage',
      shape: RULE,
      title: `${name} ${formatMeasure(param, value, units)}`,
    })),
  ].filter(Boolean);
}

/** Names the guides, with their levels, since those far from the readings lie outside the plot. */
export const ChartKey = memo(function ChartKey({ content, units }) {
  const marks = marksFor(useTheme());
  const entries = entriesOf(content, units);
  if (entries.length === 0) return null;
  return (
    <View testID="chart-key" style={styles.key}>
      {entries.map(({ mark, shape, title }) => (
        <View key={title} style={styles.entry}>
          <Svg width={16} height={10} aria-hidden>
            <Path d={shape} {...marks[mark]} />
          </Svg>
          <Text variant="tiny" color="muted" style={styles.title}>
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
});
