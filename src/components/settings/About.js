import { Linking, StyleSheet, View } from 'react-native';
import { Link } from '../ui/Link.js';
import { Text } from '../ui/Text.js';
import { ActionRow, SettingsGroup } from './SettingsGroup.js';

const styles = StyleSheet.create({ passage: { gap: 4, paddingVertical: 12 } });

function Passage({ title, children }) {
  return (
    <View style={styles.passage}>
      <Text variant="strong">{title}</Text>
      <Text variant="caption" color="muted">
        {children}
      </Text>
    </View>
  );
}

export function About({ version, privacyUrl }) {
  return (
    <SettingsGroup title="About">
      <Passage title="Disclaimer">
        Gauge data is provisional and for general information. Sensors fail, reports are one person’s view,
        and rivers can change in minutes. No color, range or report means that a river is safe. Verify
        conditions at the water.
      </Passage>
      <Passage title="Privacy">
        No ads, accounts or trackers. Your logbook and your exact position stay on this phone. A report shares
        its words, the weather and an area about 3 miles wide for 72 hours, with a random key that lets you
        delete it.
      </Passage>
      <Passage title="The base map">
        The map under the gauges comes from Google, which sees the places you view and collects device and
        user IDs and interaction, crash and performance data. See{' '}
        <Link url="https://policies.google.com/privacy">Google’s privacy policy</Link>.
      </Passage>
      <Passage title="Data">
        Gauges and rivers from the <Link url="https://waterdata.usgs.gov">U.S. Geological Survey</Link>.
        Forecasts, flood alerts and more gauges from{' '}
        <Link url="https://water.noaa.gov">NOAA’s National Weather Service</Link>. Colorado’s gauges from its{' '}
        <Link url="https://dwr.state.co.us">Division of Water Resources</Link>. Dam releases from the{' '}
        <Link url="https://water.usace.army.mil">U.S. Army Corps of Engineers</Link>. Weather by{' '}
        <Link url="https://open-meteo.com">Open-Meteo</Link> (CC BY 4.0).
      </Passage>
      <ActionRow
        icon="shield-checkmark-outline"
        title="Privacy policy"
        onPress={() => Linking.openURL(privacyUrl)}
      />
      {version && <Passage title="Version">{version}</Passage>}
    </SettingsGroup>
  );
}
