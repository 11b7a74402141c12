import { StyleSheet, View } from 'react-native';
import { CLASS_WORDS } from '../../../rules/gauges/condition.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Notice } from '../ui/Notice.js';
import { ModalSheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { MarkerSample } from './MarkerSample.js';

const RATIOS = {
  veryLow: 'Under 0.25× usual',
  low: '0.25× to 0.75×',
  normal: '0.75× to 1.5×',
  high: '1.5× to 3×',
  veryHigh: 'Over 3× usual',
};

const MARKS = {
  live: [
    {
      name: 'flooding',
      title: 'Flooding',
      meaning:
        'At or above NOAA’s flood stage, or silenced by a flood. Many gauges have no flood stage, and can flood without this mark.',
    },
    {
      name: 'flooding-stale',
      title: 'Was flooding',
      meaning: 'Flooding when last checked. It may still be.',
    },
    { name: 'normal', radius: 9, title: 'Larger', meaning: 'The larger the river, the larger its dot.' },
    { name: 'normal-stale', title: 'Hollow', meaning: 'Stale: the reading is over 2 hours old.' },
    {
      name: 'unknown',
      title: 'Gray',
      meaning: 'Can’t be compared: height only, too few years on record, ice, a fault, or over a day old.',
    },
    { icon: 'chatbubble-ellipses', title: 'Dashed circle', meaning: 'Reports from somewhere in this area.' },
    {
      icon: 'bookmark',
      title: 'Saved spot',
      meaning: 'Tap any river line to see that creek, and to save the spot.',
    },
  ],
  week: [
    {
      name: 'veryHigh',
      radius: 10,
      title: 'Swollen',
      meaning: 'Near its own peak of the week. Follow the largest dots to see a crest travel downstream.',
    },
    {
      name: 'high',
      ringed: true,
      title: 'Ringed',
      meaning: 'Rising: up more than 5% or 0.1 ft in 3 hours.',
    },
    {
      name: 'unknown',
      title: 'Gray',
      meaning: 'No flow reading in that hour, or too few years on record to compare it.',
    },
  ],
};

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', gap: 10 },
  centered: { alignItems: 'center' },
  icon: { margin: 3 },
  words: { flex: 1 },
  ratio: { flexShrink: 1, textAlign: 'right' },
});

export function LegendSheet({ topic, onClose }) {
  return (
    <ModalSheet title="What the colors mean" onClose={onClose}>
      <Text color="muted">
        Colors compare a river’s flow with what is usual there for the date: its median.
      </Text>
      <Notice message="Normal does not mean safe. Verify conditions at the water." />
      <Card tabIndex={0} style={styles.card}>
        {Object.entries(RATIOS).map(([flowClass, ratio]) => (
          <View key={flowClass} style={[styles.row, styles.centered]}>
            <MarkerSample name={flowClass} />
            <Text variant="strong" style={styles.words}>
              {CLASS_WORDS[flowClass]}
            </Text>
            <Text variant="caption" color="muted" style={styles.ratio}>
              {ratio}
            </Text>
          </View>
        ))}
      </Card>
      <Card style={styles.card}>
        {MARKS[topic].map(({ title, meaning, icon, ...marker }) => (
          <View key={title} style={styles.row}>
            {icon ? (
              <Icon name={icon} size={18} color="accent" style={styles.icon} />
            ) : (
              <MarkerSample {...marker} />
            )}
            <View style={styles.words}>
              <Text variant="strong">{title}</Text>
              <Text variant="caption" color="muted">
                {meaning}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </ModalSheet>
  );
}
