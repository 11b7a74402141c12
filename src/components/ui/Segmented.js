import { View } from 'react-native';
import { LARGEST_PINNED, Text } from './Text.js';
import { makeStyles } from './theme.js';
import { Touchable } from './Touchable.js';

// Six options then still fit one line on a small phone.
const LARGEST_TIGHT = 1.2;

// The track is drawn shorter than its 44-point targets.
const useStyles = makeStyles((theme) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 3,
  },
  track: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: 12,
    backgroundColor: theme.soft,
  },
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: 7 },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 11,
    paddingVertical: 4,
    borderRadius: 9,
  },
  tight: { paddingHorizontal: 4 },
  chosen: { backgroundColor: theme.card },
}));

/** One choice among `options` of `{value, title, label?}`. `label` is a spoken name. `tight` fits more in a row. */
export function Segmented({ label, options, value, onChange, tight, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      <View style={styles.track} />
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.option, tight && styles.tight, chosen && styles.chosen]}>
              <Text
                variant="label"
                color={chosen ? 'ink' : 'muted'}
                center
                maxFontSizeMultiplier={tight ? LARGEST_TIGHT : LARGEST_PINNED}
              >
                {option.title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
