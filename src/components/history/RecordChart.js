import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { dateOf, formatRecordDate } from '../../../rules/history/days.js';
import { formatMeasure } from '../../../rules/units.js';
import { Crosshair } from '../chart/Crosshair.js';
import { marksFor } from '../chart/marks.js';
import { AxisLabels, PlotLabels } from '../chart/PlotLabels.js';
import { Scrubber } from '../chart/Scrubber.js';
import { Line } from '../chart/Trace.js';
import { useTheme } from '../ui/theme.js';

/** Draws a `layOutRecord`. */
export const RecordChart = memo(function RecordChart({ layout, span, units, width, height }) {
  const theme = useTheme();
  const marks = marksFor(theme);
  const { plot, grid, outerBand, innerBand, rangeEdges, means, latest } = layout;

  function crosshairAt(position) {
    const day = layout.dayAt(position - plot.left);
    if (!day) return null;
    const detail = `Mean of ${formatRecordDate(dateOf(day.t))}`;
    return (
      <Crosshair
        x={day.x}
        y={day.y}
        plot={plot}
        title={formatMeasure('flow', day.value, units)}
        detail={detail}
      />
    );
  }

  return (
    <Scrubber
      label={layout.summary}
      height={height}
      renderAt={crosshairAt}
      atRest={<PlotLabels layout={layout} />}
    >
      <Svg width={width} height={height}>
        <G transform={`translate(${plot.left} ${plot.top})`}>
          <Path d={grid} stroke={theme.line} />
          {outerBand !== '' && <Path testID="chart-band" d={outerBand} {...marks.usual} />}
          {innerBand !== '' && <Path testID="chart-band" d={innerBand} {...marks.usual} fillOpacity={0.5} />}
          {rangeEdges !== '' && <Path d={rangeEdges} {...marks.rangeEdge} />}
          <Line testID="chart-means" {...means} width={span === 'year' ? 1.5 : 0.75} />
          {latest && (
            <Circle
              cx={latest.x}
              cy={latest.y}
              r={3.5}
              fill={theme.card}
              stroke={theme.ink}
              strokeWidth={1.5}
            />
          )}
        </G>
      </Svg>
      <AxisLabels layout={layout} width={width} />
    </Scrubber>
  );
});
