import i18next from 'i18next';

import { listUnfinishedPasses } from './passes';
import { formatTime, MINUTE_MS } from './time';

import type { Reminder } from '@/adapters/notifications/NotificationsAdapter';
import type { Pass } from '@/services/passService';

const START_NOTICE_MS = 30 * MINUTE_MS;
const END_NOTICE_MS = 15 * MINUTE_MS;
// iOS keeps at most 64 pending notifications for an app.
const MAX_REMINDER_COUNT = 64;

function buildReminder(pass: Pass, kind: 'start' | 'end'): Reminder {
  const [instant, noticeMs] =
    kind === 'start' ? [pass.combinedStart, START_NOTICE_MS] : [pass.combinedEnd, END_NOTICE_MS];
  const { address, timeZone } = pass.space;
  return {
    time: Date.parse(instant) - noticeMs,
    title: i18next.t(`parking.reminders.${kind}.title`, { time: formatTime(instant, timeZone) }),
    body: i18next.t(`parking.reminders.${kind}.body`, { address }),
    link: `dvorik://bookings/${pass.id}`,
  };
}

/** Return the earliest reminders of `passes` that are due after `now`. */
export function listReminders(passes: Pass[], now: number): Reminder[] {
  return listUnfinishedPasses(passes, now)
    .flatMap((pass) => [buildReminder(pass, 'start'), buildReminder(pass, 'end')])
    .filter(({ time }) => time > now)
    .sort((first, second) => first.time - second.time)
    .slice(0, MAX_REMINDER_COUNT);
}
