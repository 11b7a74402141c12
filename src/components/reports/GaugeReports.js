import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../ui/headers.js';
import { Text } from '../ui/Text.js';
import { ReportList } from './ReportList.js';

const styles = StyleSheet.create({ section: { gap: 8 } });

/** Detail's section of reports. `list` comes from `useGaugeReports`. */
export function GaugeReports({ list, gauge, units, now }) {
  return (
    <View testID="reports" style={styles.section}>
      <SectionHeader title="Word from the water" aside="last 72 h" />
      <ReportList list={list} gaugeOf={() => gauge} units={units} now={now} />
      <Text variant="caption" color="muted">
        Reports can come from up to {units.heightUnit === 'm' ? '16 km' : '10 miles'} along the river.
      </Text>
    </View>
  );
}
