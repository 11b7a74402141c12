import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../ui/Button.js';
import { Screen } from '../ui/Screen.js';
import { PinnedText, Text } from '../ui/Text.js';
import { makeStyles, MARGIN, RADIUS } from '../ui/theme.js';
import { useBackButton } from '../ui/useBackButton.js';
import { GaugesPicture, ReportsPicture, StaffGaugePicture } from './pictures.js';

const PANELS = [
  {
    Picture: GaugesPicture,
    title: 'See how your river is running',
    message: 'Live flow from government gauges across the country, colored by what is usual for the date.',
  },
  {
    Picture: ReportsPicture,
    title: 'Get word from the water',
    message:
      'Tap a few words at the river’s edge. Reports are anonymous and show only a general area, never your spot.',
  },
  {
    Picture: StaffGaugePicture,
    title: 'Look before you step in',
    message: 'Gauge data is provisional and for general information. Verify conditions at the water.',
    aside:
      'Next, your phone asks about location, which finds the gauges near you. Your exact position stays on this phone.',
  },
];

const useStyles = makeStyles((theme) => ({
  panel: { flexGrow: 1, gap: 12, paddingHorizontal: MARGIN },
  controls: { gap: 12, paddingHorizontal: MARGIN, paddingTop: 12, paddingBottom: 24 },
  picture: {
    flex: 1,
    minHeight: 120,
    marginTop: 8,
    overflow: 'hidden',
    borderRadius: 24,
    borderWidth: 1,
    borderColor: theme.line,
  },
  words: { gap: 8, minHeight: 168, paddingTop: 12 },
  steps: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingBottom: 4 },
  step: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: theme.line },
  currentStep: { width: 24, backgroundColor: theme.accent },
  actions: { flexDirection: 'row', gap: 10 },
  minor: { flex: 2 },
  major: { flex: 3 },
}));

export function Onboarding({ onFinish }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [step, setStep] = useState(0);
  const { Picture, title, message, aside } = PANELS[step];
  const goBack = () => setStep(step - 1);
  useBackButton(step > 0, goBack);
  const scroller = useRef(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step]);
  const isLast = step === PANELS.length - 1;
  const minor = isLast
    ? { title: 'Not now', onPress: () => onFinish({ askForLocation: false }) }
    : { title: 'Back', onPress: goBack };
  const major = isLast
    ? { title: 'Continue', onPress: () => onFinish({ askForLocation: true }) }
    : { title: 'Next', onPress: () => setStep(step + 1) };

  return (
    <Screen scroll={false}>
      <ScrollView ref={scroller} alwaysBounceVertical={false} contentContainerStyle={styles.panel}>
        <View aria-hidden style={styles.picture}>
          <Picture />
        </View>
        <View aria-live="polite" style={styles.words}>
          <Text variant="label" color="accent">
            Creekword
          </Text>
          <Text variant="display">{title}</Text>
          <Text color="muted">{message}</Text>
          {aside && (
            <Text variant="caption" color="muted">
              {aside}
            </Text>
          )}
        </View>
      </ScrollView>
      <View style={styles.controls}>
        <View accessible role="img" aria-label={`Step ${step + 1} of ${PANELS.length}`} style={styles.steps}>
          {PANELS.map((panel, i) => (
            <View key={panel.title} style={[styles.step, i === step && styles.currentStep]} />
          ))}
        </View>
        <View style={[styles.actions, { marginBottom: insets.bottom }]}>
          <PinnedText>
            {step > 0 && <Button {...minor} variant="soft" style={styles.minor} />}
            <Button {...major} style={styles.major} />
          </PinnedText>
        </View>
      </View>
    </Screen>
  );
}
