import { View } from 'react-native';
import { displayName } from '../../../rules/gauges/names/index.js';
import { siteLabel } from '../../../rules/gauges/readingWords.js';
import { Text } from '../ui/Text.js';

const LONG_NAME = 26;

export function GaugeName({ name, siteId }) {
  const { river, place } = displayName(name);
  const unbrokenSite = siteLabel(siteId).replace(' ', '\u00a0');
  return (
    <View>
      <Text variant={river.length > LONG_NAME ? 'title' : 'display'}>{river}</Text>
      <Text color="muted" selectable>
        {[place, unbrokenSite].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
