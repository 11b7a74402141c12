import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { readingsOf } from '../../../rules/chart/readings.js';
import { layOutSparkline } from '../../../rules/chart/sparkline.js';
import { headlineOf } from '../../../rules/gauges/condition.js';
import { Text } from '../ui/Text.js';
import { Trace } from './Trace.js';

const SIZE = { width: 132, height: 28 };

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 } });

/** A gauge's last two days, of whatever its row shows. Nothing is drawn without readings. */
export function Sparkline({ gauge, series, now }) {
  const trace = useMemo(() => {
    const param = headlineOf(gauge)?.param ?? 'flow';
    return layOutSparkline({ readings: readingsOf(series, param, gauge), param, now }, SIZE);
  }, [gauge, series, now]);
  if (!trace) return null;
  return (
    <View aria-hidden style={styles.line}>
      <Svg {...SIZE}>
        <Trace testID="sparkline" {...trace} width={1.5} />
      </Svg>
      <Text variant="tiny" color="muted">
        2 days
      </Text>
    </View>
  );
}
