import { useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { chartContent, chartedParams, PARAM_WORDS } from '../../../rules/chart/content.js';
import { chartFacts } from '../../../rules/chart/facts.js';
import { HOUR } from '../../../rules/time.js';
import { formatMoment } from '../../../rules/timeText.js';
import { Chart } from '../chart/Chart.js';
import { ChartKey } from '../chart/ChartKey.js';
import { useWidth } from '../chart/useWidth.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { useTheme } from '../ui/theme.js';
import { ChartControls } from './ChartControls.js';
import { Facts } from './Facts.js';

const CHART_HEIGHT = 190;

const styles = StyleSheet.create({
  card: { paddingTop: 8, paddingHorizontal: 12, paddingBottom: 12 },
  blank: { minHeight: CHART_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 8 },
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

function blankFor(series, { param, days }) {
  if (series.status === 'loading') return {};
  if (series.status === 'error') return { message: 'The chart couldn’t be loaded', onRetry: series.refresh };
  return { message: `No ${PARAM_WORDS[param].toLowerCase()} readings in the last ${days} days` };
}

function Caveat({ series: { partial, fetchedAt }, now }) {
  const caveats = [
    partial && 'Hourly readings only. The full chart is unavailable right now.',
    now - fetchedAt > HOUR && `Chart as of ${formatMoment(fetchedAt, now)}.`,
  ].filter(Boolean);
  if (caveats.length === 0) return null;
  return (
    <Text variant="caption" color="notice" style={styles.caveat}>
      {caveats.join(' ')}
    </Text>
  );
}

/** `series` is what `useSeries` gave. `onScrub` says when a finger is sliding along the chart. */
export function ChartCard({ gauge, series, normals, range, units, now, onScrub }) {
  const [chosenParam, setChosenParam] = useState(null);
  const [days, setDays] = useState(14);
  const [width, onLayout] = useWidth();
  const { data } = series;
  const params = chartedParams(gauge, data);
  const firstParam = params[0] ?? 'flow';
  const param = params.includes(chosenParam) ? chosenParam : firstParam;
  const paceParam = param === 'temperature' ? firstParam : param;

  const content = useMemo(
    () => data && chartContent({ gauge, series: data, param, days, now, normals, range }),
    [gauge, data, param, days, now, normals, range],
  );
  const facts = useMemo(
    () => (data ? chartFacts({ gauge, series: data, param: paceParam, units, now }) : []),
    [gauge, data, paceParam, units, now],
  );

  return (
    <Card style={styles.card}>
      <ChartControls params={params} param={param} onParam={setChosenParam} days={days} onDays={setDays} />
      <View onLayout={onLayout}>
        {content?.readings.length > 0 ? (
          <>
            <View style={{ height: CHART_HEIGHT }}>
              {width > 0 && (
                <Chart
                  key={days}
                  {...{ content, units, width, onScrub }}
                  height={CHART_HEIGHT}
                  timeZone={gauge.timeZone}
                />
              )}
            </View>
            <ChartKey content={content} units={units} />
          </>
        ) : (
          <Blank {...blankFor(series, { param, days })} />
        )}
      </View>
      {data && <Caveat series={data} now={now} />}
      <Facts testID="chart-facts" facts={facts} ruled />
    </Card>
  );
}
