import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';

/** "1.0.0 (12)", or null outside an installed app. */
export const APP_VERSION = nativeApplicationVersion && `${nativeApplicationVersion} (${nativeBuildVersion})`;
