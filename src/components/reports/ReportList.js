import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoment } from '../../../rules/timeText.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Confirm } from '../ui/Confirm.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { ReportCard } from './ReportCard.js';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 20;

const WITHOUT_REPORTS = {
  loading: { icon: 'chatbubble-ellipses-outline', message: 'Looking for reports' },
  ready: { icon: 'chatbubble-outline', message: 'No reports yet. Post one when you’re at the water.' },
  saved: { icon: 'chatbubble-outline', message: 'No reports when last checked.' },
  error: { icon: 'cloud-offline-outline', message: 'Couldn’t load reports.' },
};

const QUESTIONS = {
  flag: {
    title: 'Flag this report?',
    message:
      'Flag a report that is wrong or misleading. It disappears from your phone now, and for everyone once three people have flagged it.',
    confirmTitle: 'Flag report',
  },
  withdraw: {
    title: 'Delete your report?',
    message: 'It is removed for everyone as soon as you have signal. Your logbook keeps its copy.',
    confirmTitle: 'Delete',
  },
};

const styles = StyleSheet.create({
  list: { gap: 8 },
  empty: { minHeight: 72, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  message: { flex: 1 },
});

function NoReports({ status, retry }) {
  const { icon, message } = WITHOUT_REPORTS[status];
  return (
    <Card style={styles.empty}>
      <Icon name={icon} size={22} color="muted" />
      <Text color="muted" style={styles.message}>
        {message}
      </Text>
      {status === 'error' && <Button round title="Reload" variant="soft" onPress={retry} />}
    </Card>
  );
}

/** `gaugeOf(report)` gives a report's gauge or null, and `footOf(report)` anything more for its card. */
export function ReportList({ list, gaugeOf, footOf, units, now }) {
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
  const [asked, setAsked] = useState(null);
  const { reports, status, savedAt } = list;

  function confirm() {
    list[asked.action](asked.report);
    setAsked(null);
  }

  return (
    <View style={styles.list}>
      {reports.length === 0 && <NoReports {...list} />}
      {reports.slice(0, shownCount).map((report) => (
        <ReportCard
          key={report.id}
          report={report}
          gauge={gaugeOf(report)}
          units={units}
          now={now}
          onAsk={setAsked}
        >
          {footOf?.(report)}
        </ReportCard>
      ))}
      {reports.length > shownCount && (
        <Button
          title={`Show older reports (${reports.length - shownCount})`}
          variant="soft"
          onPress={() => setShownCount(shownCount + SHOWN_PER_TAP)}
        />
      )}
      {status === 'saved' && (
        <Text variant="caption" color="notice">
          Last checked {formatMoment(savedAt, now)}. There may be newer reports.
        </Text>
      )}
      {asked && <Confirm {...QUESTIONS[asked.action]} onConfirm={confirm} onCancel={() => setAsked(null)} />}
    </View>
  );
}
