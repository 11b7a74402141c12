import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { stampWords } from '../../../rules/reports/messages.js';
import { hasRisenSince, wadingWarning } from '../../../rules/reports/rise.js';
import { formatMoment } from '../../../rules/timeText.js';
import { Card } from '../ui/Card.js';
import { IconButton } from '../ui/IconButton.js';
import { Tag } from '../ui/Tag.js';
import { Text } from '../ui/Text.js';
import { WordTags } from '../words/WordTags.js';

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 14 },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  words: { flex: 1 },
  // The target keeps its size without making the card taller.
  action: { marginVertical: -9, marginRight: -12 },
  own: { paddingVertical: 4 },
});

// Each change to a list makes new copies of its reports.
const haveSameProps = ({ report: a, ...restOfA }, { report: b, ...restOfB }) =>
  shallow(a, b) && shallow(restOfA, restOfB);

/** `gauge` is the report's own, as it reads now. `onAsk` gets `{action, report}`. Children go at the foot. */
export const ReportCard = memo(function ReportCard({ report, gauge, units, now, onAsk, children }) {
  const warning = wadingWarning(report, gauge, now);
  const action = report.isOwn
    ? {
        icon: 'trash-outline',
        label: 'Delete your report',
        onPress: () => onAsk({ action: 'withdraw', report }),
      }
    : { icon: 'flag-outline', label: 'Flag this report', onPress: () => onAsk({ action: 'flag', report }) };
  return (
    <Card testID="report" style={styles.card}>
      <View style={styles.top}>
        <WordTags words={report} style={styles.words} />
        {report.isOwn && (
          <Text variant="caption" color="muted" style={styles.own}>
            Yours
          </Text>
        )}
        <IconButton {...action} size={18} color="muted" style={styles.action} />
      </View>
      <Text variant="caption" color="muted">
        {stampWords(report, units, now)}
      </Text>
      {warning && <Tag tone="danger" icon="warning" title={warning} />}
      {hasRisenSince(report, gauge) && <Tag tone="notice" icon="trending-up" title="River has risen since" />}
      {report.waitingUntil && (
        <Tag
          tone="notice"
          icon="time-outline"
          title={`Not shared yet · needs signal by ${formatMoment(report.waitingUntil, now)}`}
        />
      )}
      {children}
    </Card>
  );
}, haveSameProps);
