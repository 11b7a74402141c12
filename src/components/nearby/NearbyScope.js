import { StyleSheet, View } from 'react-native';
import { nearbyReach } from '../../../rules/gauges/nearby.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const styles = StyleSheet.create({
  scope: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -6,
  },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

/** What Nearby lists, and the choice to leave out small creeks. */
export function NearbyScope({ units, hideSmallCreeks = false, onChange }) {
  return (
    <View style={styles.scope}>
      <Text variant="caption" color="muted">
        Flowing within {nearbyReach(units)}
      </Text>
      <Touchable
        role="checkbox"
        aria-checked={hideSmallCreeks}
        onPress={() => onChange(!hideSmallCreeks)}
        style={styles.checkbox}
      >
        <Icon name={hideSmallCreeks ? 'checkbox' : 'square-outline'} color="accent" />
        <Text variant="label" color="accent">
          Hide small creeks
        </Text>
      </Touchable>
    </View>
  );
}
