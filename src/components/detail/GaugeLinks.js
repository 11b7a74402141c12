import { Linking } from 'react-native';
import { agencyPageOf } from '../../../rules/links.js';
import { ActionRow } from '../ui/rows.js';
import { Section } from '../ui/Section.js';

export function GaugeLinks({ gauge, onShowOnMap, children }) {
  const { name, url } = agencyPageOf(gauge.siteId);
  return (
    <Section>
      {children}
      <ActionRow icon="map-outline" title="Show on map" onPress={onShowOnMap} />
      <ActionRow icon="open-outline" title={`Open at ${name}`} onPress={() => Linking.openURL(url)} />
    </Section>
  );
}
