import { useState } from 'react';
import { View } from 'react-native';
import { momentWords } from '../../../rules/outlook/when.js';
import { alertPeriod, alertStory, alertTitle, alertWhen, eventsOf } from '../../../rules/outlook/words.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { ModalSheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { makeStyles, RADIUS, useTheme } from '../ui/theme.js';
import { Touchable } from '../ui/Touchable.js';

const URGENT = { ground: 'danger', color: 'onDanger', tone: 'danger' };
const CALM = { ground: 'noticeGround', color: 'notice', tone: 'notice' };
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
        <Text variant="heading">{alertTitle(alert)}</Text>
        <Text variant="label" color={LOOKS[alert.level].tone}>
          {alertPeriod(alert, now, timeZone)}
          {alert.county && `, for part of ${alert.county}`}
        </Text>
      </View>
      {Boolean(alert.instruction) && <Text variant="strong">{alert.instruction}</Text>}
      {Boolean(story) && <Text>{story}</Text>}
    </Card>
  );
}

/**
 * One banner for all the alerts of a `currentAlerts`, so that in a flood they never push the reading off the screen.
 * `timeZone` is that of the `place` that they are for.
 */
export function Alerts({
  alerts,
  state = 'checked',
  checkedAt,
  now,
  timeZone,
  place = 'where this gauge stands',
}) {
  const theme = useTheme();
  const styles = useStyles();
  const [reading, setReading] = useState(false);
  if (alerts.length === 0) return null;

  const [worst] = alerts;
  const { ground, color } = LOOKS[worst.level];
  const others = eventsOf(alerts).slice(1);
  const also = others.length > 0 && `Also ${others.join(', ')}`;
  const clock = { now, gauge: timeZone === undefined ? null : { timeZone } };
  const lastChecked = state !== 'checked' && `when last checked, ${momentWords(checkedAt, clock)}`;
  const when = lastChecked || alertWhen(worst, clock);
  return (
    <View role="alert" testID="alerts">
      <Touchable
        label={[`${alertTitle(worst)} ${when}`, also].filter(Boolean).join('. ')}
        onPress={() => setReading(true)}
        style={[styles.banner, { backgroundColor: theme[ground] }]}
      >
        <Icon name="warning" size={18} color={color} />
        <View style={styles.words}>
          <Text variant="caption" color={color}>
            <Text variant="label" color={color}>
              {alertTitle(worst)}
            </Text>
            {` ${when}`}
          </Text>
          {also && (
            <Text variant="caption" color={color}>
              {also}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color={color} />
      </Touchable>
      {reading && (
        <ModalSheet title="Flood alerts" onClose={() => setReading(false)}>
          <Text color="muted">{`From the National Weather Service, for ${place}${lastChecked ? `, ${lastChecked}` : ''}.`}</Text>
          {alerts.map((alert) => (
            <AlertText key={alert.id} alert={alert} now={now} timeZone={timeZone} />
          ))}
        </ModalSheet>
      )}
    </View>
  );
}
