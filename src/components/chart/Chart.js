import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layOutChart } from '../../../rules/chart/layout.js';
import { summarizeChart } from '../../../rules/chart/summary.js';
import { Crosshair } from './Crosshair.js';
import { Plot } from './Plot.js';
import { LARGEST_TEXT, PlotLabels } from './PlotLabels.js';
import { usePointer } from './usePointer.js';

const styles = StyleSheet.create({
  chart: { userSelect: 'none', touchAction: 'pan-y' },
  // Touches must land on the chart itself, which is what their position is measured from.
  parts: { flex: 1, pointerEvents: 'none' },
});

/** Draws a `chartContent` that has readings. `timeZone` is the gauge's. */
export const Chart = memo(function Chart({ content, units, timeZone, width, height, onScrub }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);
  const layout = useMemo(
    () => layOutChart(content, { width, height, units, fontScale }),
    [content, width, height, units, fontScale],
  );
  const summary = useMemo(() => summarizeChart(content, units), [content, units]);
  const { x, handlers } = usePointer(onScrub);
  const { plot } = layout;

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      testID="chart"
      style={[styles.chart, { height }]}
      {...handlers}
    >
      <View style={styles.parts}>
        <Plot layout={layout} width={width} height={height} />
        <PlotLabels layout={layout} width={width} />
        {x !== null && (
          <Crosshair
            reading={layout.readingAt(x - plot.left)}
            plot={plot}
            param={content.param}
            units={units}
            timeZone={timeZone}
          />
        )}
      </View>
    </View>
  );
});
