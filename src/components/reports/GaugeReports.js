import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../ui/headers.js';
import { Text } from '../ui/Text.js';
import { ReportList } from './ReportList.js';

// With nothing to show or to retry, the heading says it all.
const WITHOUT_REPORTS = { loading: 'Looking', ready: 'No reports yet' };

const styles = StyleSheet.create({ section: { gap: 8 } });

/**
 * Detail's section of reports. `list` comes from `useGaugeReports`. `onPosted` gets the section's offset on the
 * screen when it grows by a report that the user has just made.
 */
export function GaugeReports({ list, gauge, units, now, onPosted }) {
  const postedAt = list.reports.find(({ isOwn }) => isOwn)?.createdAt ?? 0;
  const hasAny = list.reports.length > 0;
  const none = !hasAny && WITHOUT_REPORTS[list.status];
  const seenUntil = useRef(Math.max(now, postedAt));

  function handleLayout({ nativeEvent: { layout } }) {
    if (postedAt <= seenUntil.current) return;
    // Once only: a waiting report gets a later time when it is shared.
    seenUntil.current = Infinity;
    onPosted(layout.y);
  }

  return (
    <View testID="reports" onLayout={handleLayout} style={styles.section}>
      <SectionHeader title="Word from the water" aside={none || 'last 72 h'} />
      {!none && <ReportList list={list} gaugeOf={() => gauge} units={units} now={now} />}
      {hasAny && (
        <Text variant="caption" color="muted">
          Reports can come from up to {units.heightUnit === 'm' ? '16 km' : '10 miles'} along the river.
        </Text>
      )}
    </View>
  );
}
