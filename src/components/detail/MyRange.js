import { useState } from 'react';
import { View } from 'react-native';
import { formatRange, rangeOfGoodVisits } from '../../../rules/gauges/range.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { makeStyles } from '../ui/theme.js';
import { Touchable } from '../ui/Touchable.js';
import { RangeSheet } from './RangeSheet.js';

const useStyles = makeStyles((theme) => ({
  card: { paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  offer: { borderTopWidth: 1, borderColor: theme.line },
  words: { flex: 1 },
}));

function Offer({ offer: { range, count }, units, onSave }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.offer]}>
      <Text variant="caption" color="muted" style={styles.words}>
        {`Your ${count} best visits were at `}
        <Text variant="label">{formatRange(range, units)}</Text>
      </Text>
      <Button title="Use this" label="Use this range" variant="soft" round onPress={() => onSave(range)} />
    </View>
  );
}

/** The user's range for a gauge, and the one that their best visits suggest. */
export function MyRange({ gauge, range, visits, units, onSave }) {
  const styles = useStyles();
  const [editing, setEditing] = useState(false);
  const rangeText = range && formatRange(range, units);
  const offer = rangeOfGoodVisits(visits);
  return (
    <Card style={styles.card}>
      <Touchable
        label={range ? `My range, ${rangeText}` : 'Set my range'}
        onPress={() => setEditing(true)}
        style={styles.row}
      >
        <Icon name="options-outline" size={22} color="accent" />
        <View style={styles.words}>
          <Text variant="strong">{range ? 'My range' : 'Set my range'}</Text>
          <Text variant="caption" color="muted">
            {rangeText ?? 'See at a glance when the level suits you'}
          </Text>
        </View>
        <Icon name="chevron-forward" color="muted" />
      </Touchable>
      {offer && formatRange(offer.range, units) !== rangeText && (
        <Offer offer={offer} units={units} onSave={onSave} />
      )}
      {editing && <RangeSheet {...{ gauge, range, units, onSave }} onClose={() => setEditing(false)} />}
    </Card>
  );
}
