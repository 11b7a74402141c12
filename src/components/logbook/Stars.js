import { StyleSheet, View } from 'react-native';
import { RATINGS } from '../../../rules/logbook/entry.js';
import { countOf } from '../../../rules/logbook/text.js';
import { Icon } from '../ui/Icon.js';
import { IconButton } from '../ui/IconButton.js';
import { Field } from '../ui/TextField.js';

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', alignItems: 'center', minHeight: 18 },
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginLeft: -6,
  },
});

const iconOf = (star, rating) => (star <= rating ? 'star' : 'star-outline');

export function Stars({ rating }) {
  return (
    <View role="img" aria-label={countOf(rating, 'star')} style={styles.stars}>
      {RATINGS.map((star) => (
        <Icon key={star} name={iconOf(star, rating)} size={15} color="accent" />
      ))}
    </View>
  );
}

export function RatingField({ rating, onChange }) {
  return (
    <Field label="Rating">
      <View style={styles.field}>
        <View role="radiogroup" aria-label="Rating" style={styles.stars}>
          {RATINGS.map((star) => (
            <IconButton
              key={star}
              role="radio"
              aria-checked={star === rating}
              label={countOf(star, 'star')}
              icon={iconOf(star, rating)}
              size={30}
              color="accent"
              onPress={() => onChange(star)}
            />
          ))}
        </View>
        {rating !== null && (
          <IconButton
            icon="close-circle"
            label="Remove rating"
            size={20}
            color="muted"
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Field>
  );
}
