import { memo, useId } from 'react';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../ui/theme.js';
import { FORECAST_DASH, marksFor } from './marks.js';
import { Line, Trace } from './Trace.js';

function Guides({ layout: { plot, shaded, normals, range, zones } }) {
  const marks = marksFor(useTheme());
  const clipId = useId();
  const band = (top, bottom) => `M0 ${top}H${plot.width}V${bottom}H0Z`;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={plot.width} height={plot.height} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        {zones.map(({ name, bottom }) => (
          <Path key={name} testID="chart-flood" d={band(0, bottom)} {...marks.flood} />
        ))}
        {shaded === 'range' && (
          <Path testID="chart-range" d={band(range.top, range.bottom)} {...marks.range} />
        )}
        {shaded === 'usual' && <Path testID="chart-usual" d={normals.usual} {...marks.usual} />}
        {normals.median !== '' && <Path testID="chart-median" d={normals.median} {...marks.median} />}
      </G>
      {Boolean(range?.edges) && <Path d={range.edges} {...marks.rangeEdge} />}
    </>
  );
}

/** A chart's shapes. Its text is drawn apart, because Android lays out SVG text glyph by glyph. */
export const Plot = memo(function Plot({ layout, width, height }) {
  const theme = useTheme();
  const marks = marksFor(theme);
  const { plot, grid, midnights, measured, last, forecast, estimate, troutLine, shaded } = layout;
  const notches = midnights.map((x) => `M${x} ${plot.height}v4`).join('');
  return (
    <Svg width={width} height={height}>
      <G transform={`translate(${plot.left} ${plot.top})`}>
        <Path d={grid} stroke={theme.line} />
        <Path d={notches} stroke={theme.muted} strokeOpacity={0.5} />
        <Guides layout={layout} />
        {troutLine !== '' && <Path testID="chart-trout" d={troutLine} {...marks.troutLine} />}
        {estimate !== '' && <Path testID="chart-estimate" d={estimate} {...marks.estimate} />}
        {forecast && <Line testID="chart-forecast" {...forecast} dash={FORECAST_DASH} />}
        <Trace testID="chart-line" {...measured} fill={shaded ? '' : measured.fill} last={last} />
      </G>
    </Svg>
  );
});
