import { useState } from 'react';
import { View } from 'react-native';
import { FILTERS } from '../../../rules/map/filters.js';
import { CardRow } from '../ui/CardRow.js';
import { Icon } from '../ui/Icon.js';
import { IconButton } from '../ui/IconButton.js';
import { ModalSheet } from '../ui/Sheet.js';
import { LARGEST_PINNED, Text } from '../ui/Text.js';
import { makeStyles, RADIUS } from '../ui/theme.js';
import { Touchable } from '../ui/Touchable.js';

const CHOICES = [
  { name: 'all', icon: 'water-outline' },
  { name: 'favorites', icon: 'star-outline' },
  { name: 'inRange', icon: 'options-outline', detail: 'Within the range that you set for the gauge' },
  { name: 'rising', icon: 'trending-up', detail: 'Up in the last 3 hours, even slowly' },
  {
    name: 'flooding',
    icon: 'warning-outline',
    detail: 'In flood, forecast to flood, or under a flood warning',
  },
];

// The chip is drawn shorter than its 44-point targets.
const useStyles = makeStyles((theme) => ({
  chip: { flexDirection: 'row', alignSelf: 'flex-start', marginVertical: -4 },
  ground: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
    boxShadow: theme.shadow,
  },
  on: { borderColor: theme.accent, backgroundColor: theme.accent },
  opener: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 12 },
  beforeClear: { paddingRight: 0 },
  choice: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 8 },
  words: { flex: 1 },
}));

function FilterSheet({ filter, onChoose, onClose }) {
  const styles = useStyles();
  return (
    <ModalSheet title="Show on the map" onClose={onClose}>
      <View role="radiogroup" aria-label="Gauges to show">
        {CHOICES.map(({ name, icon, detail }, index) => (
          <CardRow key={name} index={index} count={CHOICES.length}>
            <Touchable
              role="radio"
              aria-checked={name === filter}
              onPress={() => onChoose(name)}
              style={styles.choice}
            >
              <Icon name={icon} color="accent" />
              <View style={styles.words}>
                <Text variant="strong">{FILTERS[name].title}</Text>
                {detail && (
                  <Text variant="caption" color="muted">
                    {detail}
                  </Text>
                )}
              </View>
              {name === filter && <Icon name="checkmark" color="accent" />}
            </Touchable>
          </CardRow>
        ))}
      </View>
    </ModalSheet>
  );
}

/** The chip that says which gauges the Map shows. It is filled in while some are hidden. */
export function MapFilter({ filter, onChange, onLayout }) {
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const { title, active } = FILTERS[filter];
  const color = active ? 'onAccent' : 'ink';

  function choose(name) {
    setChoosing(false);
    onChange(name);
  }

  return (
    <View onLayout={onLayout} style={styles.chip}>
      <View style={[styles.ground, active && styles.on]} />
      <Touchable
        label={`Filter: ${active ?? title}`}
        onPress={() => setChoosing(true)}
        style={[styles.opener, active && styles.beforeClear]}
      >
        <Icon name="filter" size={16} color={color} />
        <Text variant="label" color={color} maxFontSizeMultiplier={LARGEST_PINNED}>
          {active ?? title}
        </Text>
      </Touchable>
      {active && (
        <IconButton
          icon="close"
          size={18}
          color={color}
          label="Show all gauges"
          onPress={() => onChange('all')}
        />
      )}
      {choosing && <FilterSheet filter={filter} onChoose={choose} onClose={() => setChoosing(false)} />}
    </View>
  );
}
