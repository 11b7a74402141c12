import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { siteIdSchema } from '../../rules/schemas.js';
import { useNow } from '../api/device/hooks.js';
import { useRanges } from '../api/favorites.js';
import { useGauge } from '../api/gauges.js';
import { useGoBack, useLeaveGuard } from '../api/screens/navigation.js';
import { useNotificationChoices } from '../api/screens/notifications.js';
import { useUnits } from '../api/settings.js';
import { RangeSheet } from '../components/detail/RangeSheet.js';
import { NotifySheet } from '../components/notifications/NotifySheet.js';
import { useChoiceForm } from '../components/notifications/useChoiceForm.js';
import { Confirm } from '../components/ui/Confirm.js';
import { Crash } from '../components/ui/Crash.js';

export const ErrorBoundary = ({ retry }) => <Crash retry={retry} onBack={useGoBack()} />;

function Notify({ siteId, name, gauge, notifications }) {
  const { ranges, setRange } = useRanges();
  const [isSettingRange, setIsSettingRange] = useState(false);
  const choice = notifications.choices[siteId];
  const view = { gauge, range: ranges[siteId], units: useUnits(), now: useNow() };
  const form = useChoiceForm(choice, view);
  const guard = useLeaveGuard(form.hasTyped, `/gauge/${siteId}`);
  const leaveIf = (isSaved) => isSaved && guard.leave();

  return (
    <>
      <NotifySheet
        name={name}
        choice={choice}
        view={view}
        form={form}
        willAsk={notifications.permission === 'undetermined'}
        trouble={notifications.trouble}
        isBusy={notifications.isBusy}
        onSetRange={() => setIsSettingRange(true)}
        onSave={(chosen) => notifications.save({ ...chosen, name }).then(leaveIf)}
        onRemove={() => notifications.remove().then(leaveIf)}
        onClose={guard.goBack}
      />
      {isSettingRange && (
        <RangeSheet
          {...view}
          onSave={(range) => setRange(siteId, range)}
          onClose={() => setIsSettingRange(false)}
        />
      )}
      {guard.asking && (
        <Confirm
          title="Discard your changes?"
          message="The level that you typed hasn’t been saved."
          confirmTitle="Discard"
          cancelTitle="Keep editing"
          onConfirm={guard.discard}
          onCancel={guard.stay}
        />
      )}
    </>
  );
}

/** A gauge that has gone silent keeps its sheet, so that its notifications can still be turned off. */
function WithGauge({ siteId }) {
  const { gauge, status } = useGauge(siteId);
  const notifications = useNotificationChoices(siteId);
  const [savedName] = useState(notifications.choices[siteId]?.name);
  const name = gauge?.name ?? savedName;
  if (!name && status === 'loading') return null;
  if (!name || !(savedName || notifications.subscription.isOffered))
    return <Redirect href={`/gauge/${siteId}`} />;
  return <Notify siteId={siteId} name={name} gauge={gauge} notifications={notifications} />;
}

export default function NotifyRoute() {
  const siteId = siteIdSchema.safeParse(useLocalSearchParams().siteId).data;
  return siteId ? <WithGauge key={siteId} siteId={siteId} /> : <Redirect href="/" />;
}
