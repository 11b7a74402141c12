import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PARAM_WORDS } from '../../../rules/chart/content.js';
import { HOUR } from '../../../rules/time.js';
import { formatMoment } from '../../../rules/timeText.js';
import { Chart } from '../chart/Chart.js';
import { ChartKey } from '../chart/ChartKey.js';
import { useWidth } from '../chart/useWidth.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { MARGIN, useTheme } from '../ui/theme.js';
import { ChartControls } from './ChartControls.js';
import { Facts } from './Facts.js';
import { useChart } from './useChart.js';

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

function blankFor(series, param, days) {
  if (series.status === 'loading') return {};
  if (series.status === 'error') return { message: 'The chart couldn’t be loaded', onRetry: series.refresh };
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

/** `series`, `choice` and `onChoose` come from `useChartChoice`. */
export const ChartCard = memo(function ChartCard({ series, choice, onChoose, ...view }) {
  const { gauge, units, now } = view;
  const [width, onLayout] = useWidth(2 * (MARGIN + BORDER + PADDING));
  const size = { width, height: CHART_HEIGHT };
  const { params, param, content, layout, facts } = useChart({ ...view, choice, series: series.data }, size);

  return (
    <Card style={styles.card}>
      <ChartControls params={params} param={param} span={choice.span} onChoose={onChoose}>
        <View onLayout={onLayout} style={styles.chart}>
          {layout ? (
            <Chart
              key={choice.span}
              content={content}
              layout={layout}
              units={units}
              timeZone={gauge.timeZone}
              {...size}
            />
          ) : (
            <Blank {...blankFor(series, param, choice.span)} />
          )}
        </View>
      </ChartControls>
      {layout && <ChartKey content={content} layout={layout} units={units} />}
      {series.data && <Caveat series={series} now={now} />}
      <Facts facts={facts} />
    </Card>
  );
});
