import { StyleSheet } from 'react-native';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { PinnedText, Text } from '../ui/Text.js';

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12, paddingVertical: 0 },
  message: { flex: 1, paddingVertical: 8 },
  button: { minHeight: 44, marginRight: -8 },
});

/** Says why the map shows no gauge, with what `whyNoGauge` gives. */
export function NoGaugeNote({ message, nearest, hasCreeks, onShow }) {
  return (
    <PinnedText>
      <Card floating style={styles.note}>
        <Text variant="caption" color="muted" style={styles.message}>
          {message}
          {nearest && hasCreeks && ' Tap any creek to see what is known of it.'}
        </Text>
        {nearest && (
          <Button
            variant="plain"
            title="Show"
            label="Show the nearest gauge"
            onPress={() => onShow(nearest)}
            style={styles.button}
          />
        )}
      </Card>
    </PinnedText>
  );
}
