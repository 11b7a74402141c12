import { Linking } from 'react-native';
import { agencyPageOf } from '../../../rules/links.js';
import { ActionRow } from '../settings/SettingsGroup.js';
import { Section } from '../ui/Section.js';

export function GaugeLinks({ gauge, onShowOnMap }) {
  const { name, url } = agencyPageOf(gauge.siteId);
  return (
    <Section>
      <ActionRow icon="map-outline" title="Show on map" onPress={onShowOnMap} />
      <ActionRow icon="open-outline" title={`Open at ${name}`} onPress={() => Linking.openURL(url)} />
    </Section>
  );
}
