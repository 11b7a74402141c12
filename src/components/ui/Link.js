import { Linking, StyleSheet } from 'react-native';
import { oncePerDoubleTap } from './DoubleTapShield.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });

/** A credit inside a sentence that opens its source in the browser. */
export function Link({ url, variant = 'caption', color = 'muted', children }) {
  return (
    <Text
      role="link"
      variant={variant}
      color={color}
      style={styles.link}
      onPress={oncePerDoubleTap(() => Linking.openURL(url))}
    >
      {children}
    </Text>
  );
}
