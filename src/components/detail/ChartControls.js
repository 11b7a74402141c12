import { StyleSheet } from 'react-native';
import { PARAM_WORDS, SPANS_IN_DAYS } from '../../../rules/chart/content.js';
import { PARAMETERS } from '../../../rules/parameters.js';
import { Segmented } from '../ui/Segmented.js';
import { Text } from '../ui/Text.js';

const SPANS = SPANS_IN_DAYS.map((days) => ({ value: days, title: `${days}d`, label: `${days} days` }));

export const paramOptions = (params) =>
  params.map((param) => ({ value: param, title: PARAMETERS[param].shortName ?? PARAMETERS[param].name }));

const styles = StyleSheet.create({
  only: { paddingLeft: 4, paddingTop: 4 },
  spans: { alignSelf: 'stretch' },
});

/** The choice of quantity above the chart, and of span beneath it. */
export function ChartControls({ params, param, span, onChoose, children }) {
  return (
    <>
      {params.length > 1 ? (
        <Segmented
          label="Chart"
          options={paramOptions(params)}
          value={param}
          onChange={(chosen) => onChoose({ param: chosen })}
        />
      ) : (
        <Text variant="strong" style={styles.only}>
          {PARAM_WORDS[param]}
        </Text>
      )}
      {children}
      <Segmented
        label="Span"
        options={SPANS}
        value={span}
        onChange={(chosen) => onChoose({ span: chosen })}
        style={styles.spans}
      />
    </>
  );
}
