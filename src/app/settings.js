import { useSavedThings } from '../api/areas.js';
import { useBackup } from '../api/backups.js';
import { useNow } from '../api/device/hooks.js';
import { useGoBack } from '../api/screens/navigation.js';
import { openBell, useNotificationChoices } from '../api/screens/notifications.js';
import { APP_VERSION, useCache, useUnreadable } from '../api/screens/settings.js';
import { useServices } from '../api/services/context.js';
import { useSettings } from '../api/settings.js';
import { BackupSettings } from '../components/logbook/BackupSettings.js';
import { NotificationSettings } from '../components/notifications/NotificationSettings.js';
import { About } from '../components/settings/About.js';
import { CacheSettings } from '../components/settings/CacheSettings.js';
import { UnitSettings } from '../components/settings/UnitSettings.js';
import { UnreadableNotice } from '../components/settings/UnreadableNotice.js';
import { Crash } from '../components/ui/Crash.js';
import { BackHeader } from '../components/ui/headers.js';
import { Screen } from '../components/ui/Screen.js';

export const ErrorBoundary = ({ retry }) => <Crash retry={retry} onBack={useGoBack()} />;

export default function SettingsScreen() {
  const { settings, change } = useSettings();
  const cache = useCache();
  const unreadable = useUnreadable();
  return (
    <Screen header={<BackHeader title="Settings" onBack={useGoBack()} />}>
      <UnreadableNotice records={unreadable.records} onStartOver={unreadable.startOver} />
      <UnitSettings units={settings} onChange={change} />
      <NotificationSettings notifications={useNotificationChoices()} units={settings} onOpen={openBell} />
      <BackupSettings {...useBackup()} />
      <CacheSettings things={useSavedThings()} now={useNow()} size={cache.size} onClear={cache.clear} />
      <About version={APP_VERSION} privacyUrl={`${useServices().backend.baseUrl}/privacy`} />
    </Screen>
  );
}
