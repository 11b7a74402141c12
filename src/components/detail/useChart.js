import { useMemo, useState } from 'react';
import { chartContent, chartedParams } from '../../../rules/chart/content.js';
import { chartFacts } from '../../../rules/chart/facts.js';
import { headlineOf } from '../../../rules/gauges/condition.js';
import { CHART_DAYS } from '../../../rules/gauges/slots.js';
import { forecastReadings } from '../../../rules/outlook/forecast.js';
import { namedStages } from '../../../rules/outlook/words.js';

/** The chosen chart: props for its `controls`, its `content` (null until `series` loads) and its `facts`. */
export function useChart({ gauge, series, normals, range, outlook: { forecast, floodStages }, units, now }) {
  const [chosenParam, onParam] = useState(null);
  const [days, onDays] = useState(CHART_DAYS);
  const params = chartedParams(gauge, series);
  const mainParam = headlineOf(gauge)?.param ?? params[0] ?? 'flow';
  const param = [chosenParam, range?.param].find((wanted) => params.includes(wanted)) ?? mainParam;
  const paceParam = param === 'temperature' ? mainParam : param;

  const content = useMemo(() => {
    if (!series) return null;
    const noaa = {
      forecast: forecast ? forecastReadings(forecast, param) : [],
      stages: namedStages(floodStages),
    };
    return chartContent({ gauge, series, param, days, now, normals, range, ...noaa });
  }, [gauge, series, param, days, now, normals, range, forecast, floodStages]);

  const facts = useMemo(
    () => (series ? chartFacts({ gauge, series, param: paceParam, units, now }) : []),
    [gauge, series, paceParam, units, now],
  );

  return { controls: { params, param, onParam, days, onDays }, content, facts };
}
