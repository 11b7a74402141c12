import { View } from 'react-native';
import { agencyPageOf } from '../../../rules/links.js';
import { alertCheckWords, uncheckedWords } from '../../../rules/outlook/words.js';
import { WeatherCredit } from '../reports/WeatherLine.js';
import { Text } from '../ui/Text.js';

/** `check` is the gauge's `currentAlerts`. */
export function FinePrint({ gauge, outlook, check, flowSiteId, now }) {
  const lender = flowSiteId && flowSiteId !== gauge.siteId && agencyPageOf(flowSiteId).name;
  const checks = [alertCheckWords(check, now, gauge.timeZone), uncheckedWords(outlook)];
  return (
    <View testID="fine-print" style={{ gap: 8 }}>
      <Text variant="caption" color="muted">
        {checks.filter(Boolean).join(' ')}
      </Text>
      <Text variant="caption" color="muted">
        {lender && `Flow from ${lender}. `}Gauge data is provisional. Verify conditions at the water. Weather
        by <WeatherCredit />.
      </Text>
    </View>
  );
}
