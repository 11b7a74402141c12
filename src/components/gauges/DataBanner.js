import { StyleSheet, View } from 'react-native';
import { Notice } from '../ui/Notice.js';
import { Tag } from '../ui/Tag.js';
import { PinnedText } from '../ui/Text.js';

const styles = StyleSheet.create({ banner: { gap: 6, pointerEvents: 'none' } });

/** What to know about the numbers on screen: that they are old (`warning`), and the operator's `notice`. */
export function DataBanner({ offline, warning, notice, style }) {
  if (!warning && !notice) return null;
  return (
    <View style={[styles.banner, style]}>
      <PinnedText>
        {warning && <Notice message={warning} icon={offline ? 'cloud-offline-outline' : 'time-outline'} />}
        {Boolean(notice) && <Tag title={notice} icon="information-circle-outline" />}
      </PinnedText>
    </View>
  );
}
