import { Fragment, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { laneWords, layOutRiverWeek } from '../../../rules/chart/riverWeek.js';
import { Trace } from '../chart/Trace.js';
import { useWidth } from '../chart/useWidth.js';
import { Card } from '../ui/Card.js';
import { LargestText, Text } from '../ui/Text.js';
import { makeStyles, MARGIN, useTheme } from '../ui/theme.js';

const TRACE_HEIGHT = 36;
const TEXT_LINE = 18;
const LABEL_PADDING = 12;
const DAY_WIDTH = 44;
// Any larger, a six-figure crest would wrap onto its trace on a small phone.
const LARGEST_TEXT = 1.25;
// Narrower than this, a lane's news goes under its place.
const SIDE_BY_SIDE_FROM_WIDTH = 300;

const useStyles = makeStyles((theme) => ({
  card: { gap: 8, paddingTop: 8 },
  label: { position: 'absolute', left: 0, right: 0, paddingTop: 6, alignItems: 'flex-start' },
  sideBySide: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'baseline', gap: 8 },
  place: { flexShrink: 1, backgroundColor: theme.card },
  news: { backgroundColor: theme.card },
  day: { position: 'absolute', width: DAY_WIDTH, marginLeft: -DAY_WIDTH / 2 },
}));

function Picture({ layout: { lanes, links, days }, width, height }) {
  const theme = useTheme();
  return (
    <Svg width={width} height={height + 2} aria-hidden>
      {days.map(
        ({ start }, day) =>
          start > 0 && <Line key={day} x1={start} x2={start} y2={height} stroke={theme.line} />,
      )}
      {links.map(([from, to]) => (
        <Line
          key={from.y}
          x1={from.x}
          y1={from.y}
          x2={to.x}
          y2={to.y}
          stroke={theme.ink}
          strokeDasharray="3 3"
        />
      ))}
      {lanes.map(({ floor, trace, crest }) => (
        <Fragment key={floor}>
          <Line x2={width} y1={floor} y2={floor} stroke={theme.line} />
          {trace && <Trace testID="lane-line" {...trace} width={1.5} />}
          {crest && (
            <Circle
              testID="crest"
              cx={crest.x}
              cy={crest.y}
              r={4}
              fill={theme.card}
              stroke={theme.ink}
              strokeWidth={2}
            />
          )}
        </Fragment>
      ))}
    </Svg>
  );
}

/** `weeks` come from `weekOf`, from source to mouth. */
export function RiverWeek({ weeks, units, now }) {
  const styles = useStyles();
  const [width, onLayout] = useWidth(4 * MARGIN + 2);
  const textScale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);
  const isSideBySide = width / textScale >= SIDE_BY_SIDE_FROM_WIDTH;
  const labelHeight = LABEL_PADDING + (isSideBySide ? 1 : 2) * TEXT_LINE * textScale;
  const laneHeight = labelHeight + TRACE_HEIGHT;
  const layout = useMemo(
    () => layOutRiverWeek(weeks, now, { width, laneHeight, labelHeight }),
    [weeks, now, width, laneHeight, labelHeight],
  );

  return (
    <Card testID="river-week" style={styles.card}>
      <LargestText value={LARGEST_TEXT}>
        <View onLayout={onLayout}>
          <Picture layout={layout} width={width} height={weeks.length * laneHeight} />
          {weeks.map((week, lane) => {
            const { place, news } = laneWords(week, units);
            return (
              <View
                key={week.gauge.siteId}
                accessible
                testID="lane"
                style={[styles.label, isSideBySide && styles.sideBySide, { top: lane * laneHeight }]}
              >
                <Text variant="label" numberOfLines={1} style={styles.place}>
                  {place}
                </Text>
                <Text variant="tiny" color="muted" tabular style={styles.news}>
                  {news}
                </Text>
              </View>
            );
          })}
          <View aria-hidden style={{ height: TEXT_LINE * textScale }}>
            {layout.days.map(
              ({ label, middle }) =>
                label && (
                  <Text
                    key={middle}
                    variant="tiny"
                    color="muted"
                    center
                    style={[styles.day, { left: middle }]}
                  >
                    {label}
                  </Text>
                ),
            )}
          </View>
        </View>
      </LargestText>
      <Text variant="caption" color="muted">
        Each gauge has its own scale. A ring marks the crest of its largest rise.
      </Text>
    </Card>
  );
}
