import { memo, useMemo } from 'react';
import { summarizeChart } from '../../../rules/chart/summary.js';
import { swingOn } from '../../../rules/gauges/water.js';
import { formatClock, formatDate, formatWeekday } from '../../../rules/timeText.js';
import { formatMeasure } from '../../../rules/units.js';
import { zoneSuffix } from '../../../rules/zoneText.js';
import { Crosshair } from './Crosshair.js';
import { Plot } from './Plot.js';
import { AxisLabels, PlotLabels } from './PlotLabels.js';
import { Scrubber } from './Scrubber.js';

/** Draws a `chartContent` in its `layOutChart`. `timeZone` is the gauge's. */
export const Chart = memo(function Chart({ content, layout, units, timeZone, width, height }) {
  const summary = useMemo(() => summarizeChart(content, units), [content, units]);

  function crosshairAt(position) {
    const { t, value, x, y, isForecast } = layout.readingAt(position - layout.plot.left);
    const swing = content.param === 'temperature' ? ` · ${swingOn(content.readings, t, units)} that day` : '';
    return (
      <Crosshair
        x={x}
        y={y}
        plot={layout.plot}
        title={formatMeasure(content.param, value, units) + (isForecast ? ' forecast' : swing)}
        detail={`${isForecast ? `${formatWeekday(t)}, ` : ''}${formatDate(t)}, ${formatClock(t)}${zoneSuffix(t, timeZone)}`}
      />
    );
  }

  return (
    <Scrubber label={summary} height={height} renderAt={crosshairAt} atRest={<PlotLabels layout={layout} />}>
      <Plot layout={layout} width={width} height={height} />
      <AxisLabels layout={layout} width={width} />
    </Scrubber>
  );
});
