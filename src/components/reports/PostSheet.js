import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { WordPicker } from '../words/WordPicker.js';
import { Eligibility } from './Eligibility.js';
import { WeatherLine } from './WeatherLine.js';

// On a shorter screen, captions would push the last row of words out of sight.
const HEIGHT_FOR_CAPTIONS = 700;

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
  // Two lines, which the weather can take once it has loaded.
  weather: { minHeight: 36, marginVertical: -4 },
});

function weatherPlaceholder(lookup) {
  if (!lookup) return 'Weather follows your location';
  return lookup.isLoading ? 'Checking the weather' : null;
}

function Actions({ form: { busyWith, canPost, canKeep, post, keepPrivate } }) {
  return (
    <>
      <View style={styles.actions}>
        <Button
          title="Keep private"
          variant="soft"
          busy={busyWith === 'keep'}
          disabled={!canKeep}
          onPress={keepPrivate}
          style={styles.action}
        />
        <Button
          title="Post"
          busy={busyWith === 'post'}
          disabled={!canPost && busyWith !== 'post'}
          onPress={post}
          style={styles.action}
        />
      </View>
      <Text variant="caption" color="muted" center>
        Anonymous. Only a general area is shared, for 72 hours.
      </Text>
    </>
  );
}

/** `form` comes from `useReportForm`. All that comes and goes is above the words, so that none of them moves. */
export function PostSheet({ form, units, onClose }) {
  const { height, fontScale } = useWindowDimensions();
  const compact = height / fontScale < HEIGHT_FOR_CAPTIONS;
  // A short screen has room for only one of the two.
  const hidesEligibility = compact && form.notice && form.eligibility.kind === 'atWater';
  return (
    <Sheet title="How’s the water?" onClose={onClose} footer={<Actions form={form} />}>
      {!hidesEligibility && (
        <Eligibility
          eligibility={form.eligibility}
          isElsewhere={form.isElsewhere}
          units={units}
          onAllowLocation={form.allowLocation}
        />
      )}
      {form.notice && <Notice message={form.notice} />}
      <WordPicker words={form.words} compact={compact} onChange={form.setWords} />
      <WeatherLine
        weather={form.lookup?.weather}
        units={units}
        style={styles.weather}
        placeholder={weatherPlaceholder(form.lookup)}
      />
    </Sheet>
  );
}
