import { ActivityIndicator, StyleSheet } from 'react-native';
import { GaugesUnavailable } from '../gauges/GaugesUnavailable.js';
import { Card } from '../ui/Card.js';
import { PinnedText, Text } from '../ui/Text.js';
import { MARGIN, RADIUS, useTheme } from '../ui/theme.js';

const styles = StyleSheet.create({
  failed: { margin: MARGIN, padding: 0 },
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 8,
    marginTop: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.round,
  },
});

/** Says why a map has no gauges on it yet. */
export function GaugesPending({ status, refresh }) {
  const theme = useTheme();
  if (status === 'ready') return null;
  return status === 'error' ? (
    <Card floating style={styles.failed}>
      <PinnedText>
        <GaugesUnavailable onRetry={refresh} />
      </PinnedText>
    </Card>
  ) : (
    <Card floating role="status" style={styles.loading}>
      <ActivityIndicator color={theme.accent} aria-hidden />
      <Text variant="label">Loading gauges</Text>
    </Card>
  );
}
