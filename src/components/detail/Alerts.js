import { useState } from 'react';
import { View } from 'react-native';
import { alertPeriod, alertStory, eventsOf } from '../../../rules/outlook/words.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { ModalSheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { makeStyles, RADIUS, useTheme } from '../ui/theme.js';
import { Touchable } from '../ui/Touchable.js';

const URGENT = { ground: 'notice', color: 'background' };
const CALM = { ground: 'noticeGround', color: 'notice' };
const LOOKS = { emergency: URGENT, warning: URGENT, advisory: CALM, watch: CALM };

const useStyles = makeStyles(() => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1 },
  text: { gap: 8 },
}));

function AlertText({ alert, now, timeZone }) {
  const styles = useStyles();
  const story = alertStory(alert);
  return (
    <Card style={styles.text}>
      <View>
        <Text variant="heading">{alert.event}</Text>
        <Text variant="label" color="notice">
          {alertPeriod(alert, now, timeZone)}
        </Text>
      </View>
      {Boolean(alert.instruction) && <Text variant="strong">{alert.instruction}</Text>}
      {Boolean(story) && <Text>{story}</Text>}
    </Card>
  );
}

/** One banner for all of a gauge's alerts, so that in a flood they never push its reading off the screen. */
export function Alerts({ alerts, now, timeZone }) {
  const theme = useTheme();
  const styles = useStyles();
  const [reading, setReading] = useState(false);
  if (alerts.length === 0) return null;

  const [worst] = alerts;
  const { ground, color } = LOOKS[worst.level];
  const others = eventsOf(alerts).slice(1);
  const lines = [alertPeriod(worst, now, timeZone), others.length > 0 && `Also ${others.join(', ')}`].filter(
    Boolean,
  );
  return (
    <View role="alert" testID="alerts">
      <Touchable
        label={[worst.event, ...lines].join('. ')}
        onPress={() => setReading(true)}
        style={[styles.banner, { backgroundColor: theme[ground] }]}
      >
        <Icon name="warning" size={22} color={color} />
        <View style={styles.words}>
          <Text variant="strong" color={color}>
            {worst.event}
          </Text>
          <Text variant="caption" color={color}>
            {lines.join('\n')}
          </Text>
        </View>
        <Icon name="chevron-forward" color={color} />
      </Touchable>
      {reading && (
        <ModalSheet title="Flood alerts" onClose={() => setReading(false)}>
          <Text color="muted">From the National Weather Service, for where this gauge stands.</Text>
          {alerts.map((alert) => (
            <AlertText key={alert.id} alert={alert} now={now} timeZone={timeZone} />
          ))}
        </ModalSheet>
      )}
    </View>
  );
}
