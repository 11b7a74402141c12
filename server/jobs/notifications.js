// The jobs behind notifications.
import { HOUR, MINUTE, SECOND } from '../../rules/time.js';

export function notificationJobs({ notifications, networks }) {
  const sending = [
    {
      name: 'judgeSubscriptions',
      everyMs: MINUTE,
      after: `${networks.first.id}Latest`,
      follows: [...networks.all.map(({ id }) => `${id}Latest`), 'floodAlerts'],
      run: notifications.judge,
    },
    { name: 'sendPushes', everyMs: 30 * SECOND, follows: ['judgeSubscriptions'], run: notifications.send },
    { name: 'readPushReceipts', everyMs: 5 * MINUTE, run: notifications.readReceipts },
  ];
  return [
    ...(notifications.isOffered ? sending : []),
    { name: 'purgePushes', everyMs: HOUR, purges: true, run: notifications.purge },
  ].map((job) => ({ ...job, optional: true, quiet: true }));
}
