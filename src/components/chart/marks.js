export const FORECAST_DASH = '4 5';

/** The SVG props of each guide, so that the plot and its key agree. */
export const marksFor = (theme) => ({
  usual: { fill: theme.river, fillOpacity: theme.isDark ? 0.45 : 0.3 },
  median: { fill: 'none', stroke: theme.muted, strokeDasharray: '3 3' },
  range: { fill: theme.flow.low, fillOpacity: 0.16, stroke: theme.flow.low },
  stage: { stroke: theme.notice },
  forecast: { stroke: theme.accent, strokeWidth: 2, strokeDasharray: FORECAST_DASH, strokeLinecap: 'round' },
});
