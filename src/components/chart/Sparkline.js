import { useMemo } from 'react';
import Svg from 'react-native-svg';
import { readingsOf } from '../../../rules/chart/readings.js';
import { layOutSparkline } from '../../../rules/chart/sparkline.js';
import { headlineOf } from '../../../rules/gauges/condition.js';
import { Trace } from './Trace.js';

const SIZE = { width: 72, height: 24 };

/** A gauge's last two days, of whatever its row shows. Nothing is drawn without readings. */
export function Sparkline({ gauge, series, now }) {
  const trace = useMemo(() => {
    const param = headlineOf(gauge)?.param ?? 'flow';
    return layOutSparkline({ readings: readingsOf(series, param, gauge), param, now }, SIZE);
  }, [gauge, series, now]);
  if (!trace) return null;
  return (
    <Svg {...SIZE} aria-hidden>
      <Trace testID="sparkline" {...trace} width={1.5} />
    </Svg>
  );
}
