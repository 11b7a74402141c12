import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PARAM_WORDS, SPANS_IN_DAYS } from '../../../rules/chart/content.js';
import { Segmented } from '../ui/Segmented.js';
import { Text } from '../ui/Text.js';

const PARAM_TITLES = { flow: 'Flow', height: 'Height', temperature: 'Temp' };
const SPANS = SPANS_IN_DAYS.map((days) => ({ value: days, title: `${days}d`, label: `${days} days` }));

/** The screen width that both choices need to share a line, with this many charts to choose from. */
const widthForOneLine = (paramCount) => 200 + 60 * paramCount;

export const paramOptions = (params) => params.map((param) => ({ value: param, title: PARAM_TITLES[param] }));

const styles = StyleSheet.create({
  above: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  only: { paddingLeft: 4 },
  beneath: { alignSelf: 'center', marginTop: 4 },
});

/** The choice of chart and of span, around the chart itself. On a narrow screen the span goes beneath it. */
export function ChartControls({ params, param, onParam, days, onDays, children }) {
  const { width, fontScale } = useWindowDimensions();
  const shareLine = width / fontScale >= widthForOneLine(params.length);
  const span = { label: 'Span', options: SPANS, value: days, onChange: onDays };
  return (
    <>
      <View style={styles.above}>
        {params.length > 1 ? (
          <Segmented label="Chart" options={paramOptions(params)} value={param} onChange={onParam} />
        ) : (
          <Text variant="strong" style={styles.only}>
            {PARAM_WORDS[param]}
          </Text>
        )}
        {shareLine && <Segmented {...span} />}
      </View>
      {children}
      {!shareLine && <Segmented {...span} style={styles.beneath} />}
    </>
  );
}
