import { StyleSheet, View } from 'react-native';
import { PARAM_WORDS, SPANS_IN_DAYS } from '../../../rules/chart/content.js';
import { Segmented } from '../ui/Segmented.js';
import { Text } from '../ui/Text.js';

const PARAM_TITLES = { flow: 'Flow', height: 'Height', temperature: 'Temp' };
const SPANS = SPANS_IN_DAYS.map((days) => ({ value: days, title: `${days}d`, label: `${days} days` }));

export const paramOptions = (params) => params.map((param) => ({ value: param, title: PARAM_TITLES[param] }));

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  only: { paddingLeft: 4 },
});

export function ChartControls({ params, param, onParam, days, onDays }) {
  return (
    <View style={styles.controls}>
      {params.length > 1 ? (
        <Segmented label="Chart" options={paramOptions(params)} value={param} onChange={onParam} />
      ) : (
        <Text variant="strong" style={styles.only}>
          {PARAM_WORDS[param]}
        </Text>
      )}
      <Segmented label="Span" options={SPANS} value={days} onChange={onDays} />
    </View>
  );
}
