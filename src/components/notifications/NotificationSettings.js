import { fullName } from '../../../rules/gauges/names/index.js';
import { bellOf, describeChoice } from '../../../rules/notifications/status.js';
import { ActionRow, SwitchRow } from '../ui/rows.js';
import { Section } from '../ui/Section.js';
import { BELL_ICONS } from './Bell.js';
import { Trouble } from './Trouble.js';

const STATE_WORDS = { on: '', off: 'Off · ', inactive: 'Not active · ' };

/** `notifications` is what `useNotificationChoices` gives. */
export function NotificationSettings({ notifications, units, onOpen }) {
  const { choices, ranges, subscription, trouble, isBusy, switchAll } = notifications;
  const entries = Object.entries(choices);
  const isOn = entries.some(([, { on }]) => on);
  if (entries.length === 0 && !subscription.isOffered) return null;

  const whenOff =
    entries.length > 0 ? 'Kept on this phone, and not sent.' : 'Tap the bell on a gauge to add one.';
  return (
    <>
      <Section title="Notifications" testID="notifications">
        <SwitchRow
          title="Send notifications"
          detail={isOn ? 'Switching this off erases them all from our server.' : whenOff}
          on={isOn}
          disabled={isBusy || entries.length === 0 || !(isOn || subscription.isOffered)}
          onChange={switchAll}
        />
        {entries.map(([siteId, choice]) => {
          const state = bellOf(siteId, notifications);
          return (
            <ActionRow
              key={siteId}
              icon={BELL_ICONS[state]}
              title={fullName(choice.name)}
              detail={STATE_WORDS[state] + describeChoice(choice, ranges[siteId], units)}
              onPress={() => onOpen(siteId)}
            />
          );
        })}
      </Section>
      {trouble && <Trouble {...trouble} />}
    </>
  );
}
