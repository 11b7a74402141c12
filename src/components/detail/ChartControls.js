import { StyleSheet, useWindowDimensions } from 'react-native';
import { PARAM_WORDS, SPANS_IN_DAYS } from '../../../rules/chart/content.js';
import { PARAMETERS } from '../../../rules/parameters.js';
import { Segmented } from '../ui/Segmented.js';
import { Text } from '../ui/Text.js';

const SPANS = SPANS_IN_DAYS.map((days) => ({ value: days, title: `${days}d`, label: `${days} days` }));

const WITH_RECORD = [
  ...SPANS,
  { value: 'year', title: 'Year' },
  { value: 'all', title: 'All', label: 'All years' },
];

export const paramOptions = (params) =>
  params.map((param) => ({ value: param, title: PARAMETERS[param].shortName ?? PARAMETERS[param].name }));

// Below this, six targets need a little more than the card's inside.
const SPANS_FIT_FROM_WIDTH = 330;

const styles = StyleSheet.create({
  only: { paddingLeft: 4, paddingTop: 4 },
  stretched: { alignSelf: 'stretch' },
  widened: { maxWidth: '110%', marginHorizontal: -5 },
});

/** The choice of quantity above the chart, and of span beneath it. */
export function ChartControls({ params, param, span, hasRecord, onChoose, children }) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < SPANS_FIT_FROM_WIDTH;
  const isCrowded = isNarrow && params.length > 3;
  // Only flow has a record.
  const inDays = SPANS_IN_DAYS.includes(span) ? span : SPANS_IN_DAYS.at(-1);
  return (
    <>
      {params.length > 1 ? (
        <Segmented
          label="Chart"
          tight={isCrowded}
          options={paramOptions(params)}
          value={param}
          onChange={(chosen) => onChoose({ param: chosen, span: chosen === 'flow' ? span : inDays })}
          style={isCrowded && styles.stretched}
        />
      ) : (
        <Text variant="strong" style={styles.only}>
          {PARAM_WORDS[param]}
        </Text>
      )}
      {children}
      <Segmented
        label="Span"
        options={hasRecord ? WITH_RECORD : SPANS}
        tight
        value={span}
        onChange={(chosen) => onChoose({ span: chosen })}
        style={[styles.stretched, isNarrow && styles.widened]}
      />
    </>
  );
}
