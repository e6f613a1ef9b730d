import { HOUR_MS } from '@/lib/time';

import { diffNotifications } from '.';

const NOW = 10 * HOUR_MS;
const alert = { id: 'adhan', instant: NOW + 1, signature: 'first' };
const changedAlert = { ...alert, signature: 'second' };

it.each([
  ['schedules a new notification', [], [alert], [], [alert]],
  ['leaves an unchanged notification', [alert], [alert], [], []],
  ['replaces a changed notification', [alert], [changedAlert], [], [changedAlert]],
  ['replaces a notification with no signature', [{ ...alert, signature: null }], [alert], [], [alert]],
  ['cancels an unplanned notification', [alert], [], ['adhan'], []],
  ['keeps a notification that is being delivered', [{ ...alert, instant: NOW }], [], [], []],
  [
    'cancels a notification that is an hour overdue',
    [{ ...alert, instant: NOW - HOUR_MS }],
    [],
    ['adhan'],
    [],
  ],
  ['keeps the test alert', [{ ...alert, id: 'test' }], [], [], []],
  ['skips a request whose time has passed', [], [{ ...alert, instant: NOW }], [], []],
])('%s', (_, pending, requests, idsToCancel, requestsToSchedule) => {
  expect(diffNotifications(pending, requests, NOW)).toEqual({ idsToCancel, requestsToSchedule });
});
