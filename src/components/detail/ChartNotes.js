import { memo } from 'react';
import { readingsOf } from '../../../rules/chart/readings.js';
import { clarityLine, warmWaterLine } from '../../../rules/gauges/water.js';
import { crestLines, impactLines } from '../../../rules/history/highWater.js';
import { estimateLine } from '../../../rules/outlook/dryWeather.js';
import { InfoRow } from '../ui/rows.js';
import { Rows } from '../ui/Section.js';

/** What the chart cannot show: how a flood ranks and what it reaches, a dry spell's course, warmth and clarity. */
export const ChartNotes = memo(function ChartNotes({ series, month, history, floods, estimate, ...view }) {
  const { gauge, outlook, units } = view;
  const notes = {
    'time-outline': series && history ? crestLines({ ...view, series, history, floods }) : [],
    'warning-outline': history
      ? impactLines({ ...view, impacts: history.impacts, forecast: outlook.forecast })
      : [],
    'trending-down-outline': [estimate && estimateLine(estimate, units)],
    'thermometer-outline': [series && warmWaterLine(readingsOf(series, 'temperature', gauge), view)],
    'eye-outline': [month && clarityLine(readingsOf(month, 'turbidity', gauge), view)],
  };
  return (
    <Rows testID="chart-notes">
      {Object.entries(notes).flatMap(([icon, lines]) =>
        lines.filter(Boolean).map((line) => <InfoRow key={line.title + line.detail} icon={icon} {...line} />),
      )}
    </Rows>
  );
});
