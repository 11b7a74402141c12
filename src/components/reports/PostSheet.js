import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { WordPicker } from '../words/WordPicker.js';
import { Standing } from './Standing.js';
import { WeatherLine } from './WeatherLine.js';

// On a shorter screen, captions would push the last row of words out of sight.
const HEIGHT_FOR_CAPTIONS = 700;

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});

function weatherPlaceholder(lookup) {
  if (!lookup) return 'Weather follows your location';
  return lookup.isLoading ? 'Checking the weather' : null;
}

function Actions({ form: { notice, busyWith, canPost, canKeep, post, keepPrivate } }) {
  return (
    <>
      {notice && <Notice message={notice} />}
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

/** `form` comes from `useReportForm`. The live location is on top, so that its changes move no word. */
export function PostSheet({ form, units, onClose }) {
  const { height, fontScale } = useWindowDimensions();
  return (
    <Sheet title="How’s the water?" onClose={onClose} footer={<Actions form={form} />}>
      <Standing
        standing={form.standing}
        isElsewhere={form.isElsewhere}
        units={units}
        onAllowLocation={form.allowLocation}
      />
      <WordPicker
        words={form.words}
        compact={height / fontScale < HEIGHT_FOR_CAPTIONS}
        onChange={form.setWords}
      />
      <WeatherLine
        weather={form.lookup?.weather}
        units={units}
        placeholder={weatherPlaceholder(form.lookup)}
      />
    </Sheet>
  );
}
