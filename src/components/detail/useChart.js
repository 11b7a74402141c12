import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { chartContent, chartedParams, firstParam } from '../../../rules/chart/content.js';
import { chartFacts } from '../../../rules/chart/facts.js';
import { layOutChart } from '../../../rules/chart/layout.js';
import { LARGEST_TEXT } from '../chart/PlotLabels.js';

/**
 * The chart of a `choice`: the `params` on offer, the `param` shown, its `content` (null until `series` loads),
 * its `layout` (null without readings) and its `facts`.
 */
export function useChart({ gauge, series, choice, normals, range, outlook, units, now }, { width, height }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);
  const params = chartedParams(gauge, series);
  const param =
    [choice.param, firstParam({ gauge, outlook, range }), ...params].find((each) => params.includes(each)) ??
    'flow';
  const days = choice.span;

  const content = useMemo(
    () => series && chartContent({ gauge, series, param, days, now, normals, range, outlook }),
    [gauge, series, param, days, now, normals, range, outlook],
  );
  const layout = useMemo(
    () => (content?.readings.length > 0 ? layOutChart(content, { width, height, units, fontScale }) : null),
    [content, width, height, units, fontScale],
  );
  const facts = useMemo(
    () => (series ? chartFacts({ gauge, series, param, units, now }) : []),
    [gauge, series, param, units, now],
  );
  return { params, param, content, layout, facts };
}
