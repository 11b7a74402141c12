import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { chartContent, chartedParams, firstParam } from '../../../rules/chart/content.js';
import { chartFacts } from '../../../rules/chart/facts.js';
import { layOutChart } from '../../../rules/chart/layout.js';
import { isDoubted, latestOf } from '../../../rules/gauges/latest.js';
import { layOutRecord, RECORD_SPANS } from '../../../rules/history/chart.js';
import { dayAt } from '../../../rules/history/days.js';
import { DAY } from '../../../rules/time.js';
import { LARGEST_TEXT } from '../chart/PlotLabels.js';

const useFontScale = () => Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);

/**
 * The chart of a `choice`: the `params` on offer, the `param` shown, its `content` (null until `series` loads),
 * its `layout` (null without readings) and its `facts`.
 */
export function useChart(
  { gauge, series, choice, normals, range, outlook, estimate, units, now },
  { width, height },
) {
  const fontScale = useFontScale();
  const params = chartedParams(gauge, series);
  const param =
    [choice.param, firstParam({ gauge, outlook, range }), ...params].find((each) => params.includes(each)) ??
    'flow';
  const days = choice.span;
  const isDrawn = series !== null && !RECORD_SPANS.includes(days);

  const content = useMemo(
    () => isDrawn && chartContent({ gauge, series, param, days, now, normals, range, outlook, estimate }),
    [isDrawn, gauge, series, param, days, now, normals, range, outlook, estimate],
  );
  const layout = useMemo(
    () =>
      content && content.readings.length > 0
        ? layOutChart(content, { width, height, units, fontScale })
        : null,
    [content, width, height, units, fontScale],
  );
  const facts = useMemo(
    () => (isDrawn ? chartFacts({ gauge, series, param, days, units, now }) : []),
    [isDrawn, gauge, series, param, days, units, now],
  );
  return { params, param, content, layout, facts };
}

/** The `layOutRecord` of a year or of all years. Null for another `span`, or with nothing to draw. */
export function useRecordChart({ gauge, history, span, range, units, now }, { width, height }) {
  const fontScale = useFontScale();
  const today = dayAt(now);
  const flow = isDoubted(gauge, 'flow') ? null : latestOf(gauge, 'flow');
  const latest = flow && now - flow.t < DAY ? flow.value : null;
  return useMemo(
    () =>
      RECORD_SPANS.includes(span) && history?.start
        ? layOutRecord({ history, span, today, latest, range }, { width, height, units, fontScale })
        : null,
    [history, span, today, latest, range, width, height, units, fontScale],
  );
}
