import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PARAM_WORDS } from '../../../rules/chart/content.js';
import { RECORD_SPANS, recordCaption } from '../../../rules/history/chart.js';
import { HOUR } from '../../../rules/time.js';
import { formatMoment } from '../../../rules/timeText.js';
import { Chart } from '../chart/Chart.js';
import { ChartKey } from '../chart/ChartKey.js';
import { useWidth } from '../chart/useWidth.js';
import { RecordChart } from '../history/RecordChart.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { MARGIN, useTheme } from '../ui/theme.js';
import { ChartControls } from './ChartControls.js';
import { Facts } from './Facts.js';
import { useChart, useRecordChart } from './useChart.js';

const CHART_HEIGHT = 190;
const PADDING = 12;
const BORDER = 1;

const styles = StyleSheet.create({
  card: { paddingTop: 8, paddingHorizontal: PADDING, paddingBottom: PADDING },
  chart: { minHeight: CHART_HEIGHT },
  blank: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
  caveat: { paddingTop: 8 },
});

function Blank({ message, onRetry }) {
  const { accent } = useTheme();
  return (
    <View style={styles.blank}>
      {message ? (
        <Text color="muted" center>
          {message}
        </Text>
      ) : (
        <ActivityIndicator color={accent} aria-label="Loading the chart" />
      )}
      {onRetry && <Button title="Retry" variant="soft" round onPress={() => onRetry()} />}
    </View>
  );
}

function blankFor({ status, refresh }, param, days) {
  if (status === 'loading') return {};
  if (status === 'error') return { message: 'The chart couldn’t be loaded', onRetry: refresh };
  if (RECORD_SPANS.includes(days)) return { message: 'No daily means are published for this gauge' };
  return { message: `No ${PARAM_WORDS[param].toLowerCase()} readings in the last ${days} days` };
}

function Caveat({ series: { data, isCutShort }, now }) {
  const caveats = [
    isCutShort && 'The older readings couldn’t be loaded.',
    data.partial && 'Some readings are missing. The full chart is unavailable right now.',
    now - data.fetchedAt > HOUR && `Chart as of ${formatMoment(data.fetchedAt, now)}.`,
  ].filter(Boolean);
  if (caveats.length === 0) return null;
  return (
    <Text variant="caption" color="notice" style={styles.caveat}>
      {caveats.join(' ')}
    </Text>
  );
}

/** `series`, `choice` and `onChoose` come from `useChartChoice`, and `record` is the resource of its History. */
export const ChartCard = memo(function ChartCard({ series, record, choice, onChoose, ...view }) {
  const { gauge, units, now } = view;
  const { span } = choice;
  const [width, onLayout] = useWidth(2 * (MARGIN + BORDER + PADDING));
  const size = { width, height: CHART_HEIGHT };
  const { params, param, content, layout, facts } = useChart({ ...view, choice, series: series.data }, size);
  const recordLayout = useRecordChart({ ...view, span, history: record.data }, size);
  const isRecord = RECORD_SPANS.includes(span);
  // An iced gauge has no flow to chart for months, and still has its record.
  const hasRecord = isRecord || params.includes('flow') || gauge.medianCfsToday !== null;

  return (
    <Card style={styles.card}>
      <ChartControls
        params={isRecord ? [...new Set(['flow', ...params])] : params}
        param={isRecord ? 'flow' : param}
        span={span}
        hasRecord={hasRecord}
        onChoose={onChoose}
      >
        <View onLayout={onLayout} style={styles.chart}>
          {layout && (
            <Chart
              key={span}
              content={content}
              layout={layout}
              units={units}
              timeZone={gauge.timeZone}
              {...size}
            />
          )}
          {recordLayout && (
            <RecordChart key={span} layout={recordLayout} span={span} units={units} {...size} />
          )}
          {!layout && !recordLayout && <Blank {...blankFor(isRecord ? record : series, param, span)} />}
        </View>
      </ChartControls>
      {layout && <ChartKey content={content} layout={layout} units={units} />}
      {recordLayout && (
        <Text testID="chart-caption" variant="caption" color="muted">
          {recordCaption(recordLayout, span)}
        </Text>
      )}
      {!isRecord && series.data && <Caveat series={series} now={now} />}
      <Facts facts={facts} />
    </Card>
  );
});
