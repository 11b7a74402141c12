import { memo, useId } from 'react';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../ui/theme.js';
import { FORECAST_DASH, marksFor } from './marks.js';
import { Line, Trace } from './Trace.js';

const across = (levels, plot) => levels.map(({ y }) => `M0 ${y}H${plot.width}`).join('');
const notches = (times, plot) => times.map(({ x }) => `M${x} ${plot.height}v4`).join('');

function Guides({ layout: { plot, normals, range, stages } }) {
  const marks = marksFor(useTheme());
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={plot.width} height={plot.height} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        {normals.usual !== '' && <Path testID="chart-usual" d={normals.usual} {...marks.usual} />}
        {range && (
          <Path
            testID="chart-range"
            d={`M-2 ${range.top}H${plot.width + 2}V${range.bottom}H-2Z`}
            {...marks.range}
          />
        )}
        {normals.median !== '' && <Path testID="chart-median" d={normals.median} {...marks.median} />}
      </G>
      {stages.length > 0 && <Path testID="chart-stages" d={across(stages, plot)} {...marks.stage} />}
    </>
  );
}

/** A chart's shapes. Its text is drawn apart, because Android lays out SVG text glyph by glyph. */
export const Plot = memo(function Plot({ layout, width, height }) {
  const theme = useTheme();
  const { plot, valueTicks, timeTicks, measured, last, forecast } = layout;
  return (
    <Svg width={width} height={height}>
      <G transform={`translate(${plot.left} ${plot.top})`}>
        <Path d={across(valueTicks, plot)} stroke={theme.line} />
        <Path d={notches(timeTicks, plot)} stroke={theme.muted} strokeOpacity={0.5} />
        <Guides layout={layout} />
        {forecast && (
          <>
            <Path d={`M${forecast.nowX} 0V${plot.height}`} stroke={theme.muted} strokeOpacity={0.5} />
            <Line testID="chart-forecast" {...forecast} dash={FORECAST_DASH} />
          </>
        )}
        <Trace testID="chart-line" {...measured} last={last} />
      </G>
    </Svg>
  );
});
