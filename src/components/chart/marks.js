export const FORECAST_DASH = '4 5';

/** The SVG props of each guide, so that the plot and its key agree. */
export const marksFor = (theme) => ({
  usual: { fill: theme.river, fillOpacity: theme.isDark ? 0.45 : 0.3 },
  median: { fill: 'none', stroke: theme.muted, strokeDasharray: '3 3' },
  range: { fill: theme.accent, fillOpacity: 0.14 },
  rangeEdge: { fill: 'none', stroke: theme.accent, strokeOpacity: 0.55 },
  // Each flood zone runs to the top, so that the higher ones lie darker.
  flood: theme.isDark
    ? { fill: theme.dangerGround, fillOpacity: 0.55 }
    : { fill: theme.danger, fillOpacity: 0.08 },
  floodKey: theme.isDark ? { fill: theme.dangerGround } : { fill: theme.danger, fillOpacity: 0.2 },
  estimate: {
    fill: theme.muted,
    fillOpacity: 0.16,
    stroke: theme.muted,
    strokeDasharray: '1 3',
    strokeLinecap: 'round',
  },
  troutLine: { fill: 'none', stroke: theme.notice },
  forecast: { stroke: theme.accent, strokeWidth: 2, strokeDasharray: FORECAST_DASH, strokeLinecap: 'round' },
});
