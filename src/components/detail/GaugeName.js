import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../rules/gauges/names/index.js';
import { siteLabel } from '../../../rules/gauges/readingWords.js';
import { STATE_BY_CODE } from '../../../rules/states.js';
import { Text } from '../ui/Text.js';

const LONG_NAME = 26;
const DOT_WIDTH = 14;

// The dot hangs in the gap before the site number, and is clipped when that wraps to a line of its own.
const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: DOT_WIDTH, overflow: 'hidden' },
  part: { maxWidth: '100%' },
  dot: { position: 'absolute', left: -DOT_WIDTH, width: DOT_WIDTH },
});

/** A state that is the whole place is spelled out: "ID" before a site number would read as its label. */
export const GaugeName = memo(function GaugeName({ name, siteId }) {
  const { river, place } = displayName(name);
  return (
    <View>
      <Text variant={river.length > LONG_NAME ? 'title' : 'display'}>{river}</Text>
      <View style={styles.line}>
        {place !== '' && (
          <Text color="muted" selectable style={styles.part}>
            {STATE_BY_CODE.get(place)?.name ?? place}
          </Text>
        )}
        <View style={styles.part}>
          <Text aria-hidden color="muted" center style={styles.dot}>
            ·
          </Text>
          <Text color="muted" selectable>
            {siteLabel(siteId)}
          </Text>
        </View>
      </View>
    </View>
  );
});
