import { useState } from 'react';
import { Linking } from 'react-native';
import { Button } from '../ui/Button.js';
import { Link } from '../ui/Link.js';
import { ActionRow, InfoRow } from '../ui/rows.js';
import { Section } from '../ui/Section.js';
import { ModalSheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';

const DISCLAIMER =
  'Gauge data is provisional and for general information. Sensors fail, reports are one person’s view, and rivers can change in minutes. No color, range or report means that a river is safe. Verify conditions at the water.';

const Source = (props) => <Link variant="body" color="accent" {...props} />;

function PrivacySheet({ privacyUrl, onClose }) {
  const policy = (
    <Button
      title="Privacy policy"
      icon="open-outline"
      variant="soft"
      onPress={() => Linking.openURL(privacyUrl)}
    />
  );
  return (
    <ModalSheet title="Privacy" footer={policy} onClose={onClose}>
      <Text>
        No ads, accounts or trackers. Your logbook and your exact position stay on this phone. A report shares
        its words, the weather and an area about 3 miles wide for 72 hours, with a random key that lets you
        delete it.
      </Text>
      <Text>
        While notifications are on, our server holds your choices for them and this phone’s push address.
      </Text>
      <Text>
        The map under the gauges comes from Google, which sees the places you view and collects device and
        user IDs and interaction, crash and performance data. See{' '}
        <Source url="https://policies.google.com/privacy">Google’s privacy policy</Source>.
      </Text>
    </ModalSheet>
  );
}

function SourcesSheet({ onClose }) {
  return (
    <ModalSheet title="Data sources" onClose={onClose}>
      <Text>
        Gauges and rivers from the <Source url="https://waterdata.usgs.gov">U.S. Geological Survey</Source>.
        Forecasts, flood alerts and more gauges from{' '}
        <Source url="https://water.noaa.gov">NOAA’s National Weather Service</Source>. Colorado’s gauges from
        its <Source url="https://dwr.state.co.us">Division of Water Resources</Source>. Dam releases from the{' '}
        <Source url="https://water.usace.army.mil">U.S. Army Corps of Engineers</Source>. Weather by{' '}
        <Source url="https://open-meteo.com">Open-Meteo</Source> (CC BY 4.0).
      </Text>
    </ModalSheet>
  );
}

export function About({ version, privacyUrl }) {
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  return (
    <>
      <Section title="About" aside={version && `Version ${version}`}>
        <InfoRow icon="alert-circle-outline" title="Disclaimer" detail={DISCLAIMER} />
        <ActionRow
          icon="shield-checkmark-outline"
          title="Privacy"
          detail="What is shared, and with whom"
          onPress={() => setOpen('privacy')}
        />
        <ActionRow icon="library-outline" title="Data sources" onPress={() => setOpen('sources')} />
      </Section>
      {open === 'privacy' && <PrivacySheet privacyUrl={privacyUrl} onClose={close} />}
      {open === 'sources' && <SourcesSheet onClose={close} />}
    </>
  );
}
