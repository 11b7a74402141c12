import { Platform } from 'react-native';

/** A test that exists on one platform. On the other it is left out, since nothing has been skipped. */
export const testOn = (platform, ...definition) => Platform.OS === platform && test(...definition);
