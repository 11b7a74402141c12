import { useMemo } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { readingsOf } from '../../../rules/chart/readings.js';
import { layOutSparkline } from '../../../rules/chart/sparkline.js';
import { headlineOf } from '../../../rules/gauges/condition.js';
import { latestOf } from '../../../rules/gauges/latest.js';
import { forecastPath } from '../../../rules/judgment/range.js';
import { useTheme } from '../ui/theme.js';
import { Line } from './Trace.js';

const SIZE = { width: 72, height: 24 };

/** The quantity of the user's range, else that of the big number, unless only the other has a forecast. */
function paramToDraw(input) {
  const { gauge, range } = input;
  const params = [range?.param, headlineOf(gauge)?.param, 'height', 'flow'].filter(
    (param) => param && latestOf(gauge, param),
  );
  return params.find((param) => forecastPath(input, param).length > 0) ?? params[0] ?? 'flow';
}

/** A gauge's `recent` readings, its forecast in dots, the user's range as a band, and a day's `daylight`. */
export function Sparkline({ gauge, recent, outlook, range, daylight, now, style }) {
  const theme = useTheme();
  const layout = useMemo(() => {
    const input = { gauge, outlook, range, now };
    const param = paramToDraw(input);
    const readings = recent ? readingsOf(recent, param, gauge) : [];
    return layOutSparkline(
      { readings, forecast: forecastPath(input, param), range, daylight, param, now },
      SIZE,
    );
  }, [gauge, recent, outlook, range, daylight, now]);
  const { band, day, measured, forecast, last } = layout ?? {};

  return (
    <Svg {...SIZE} width={layout ? SIZE.width : 0} aria-hidden style={style}>
      {band && (
        <Rect
          testID="sparkline-range"
          {...band}
          width={SIZE.width}
          rx={2}
          fill={theme.accent}
          fillOpacity={0.14}
        />
      )}
      {day && forecast && <Rect {...day} height={SIZE.height} rx={2} fill={theme.ink} fillOpacity={0.14} />}
      {measured && <Line testID="sparkline" {...measured} width={1.5} />}
      {forecast && <Line testID="sparkline-forecast" {...forecast} dash="1.5 3" width={1.5} />}
      {last && <Circle cx={last.x} cy={last.y} r={2.5} fill={theme.accent} />}
    </Svg>
  );
}
