import { HOUR_MS } from '@/lib/time';

import { diffNotifications } from '.';

const NOW = 10 * HOUR_MS;
const OVERDUE_ID = 'overdue';
const alert = { id: 'adhan', instant: NOW + 1, signature: 'first' };
const changedAlert = { ...alert, signature: 'second' };

it.each([
  ['schedules a new notification', [], [alert], [], [alert]],
  ['leaves an unchanged notification', [alert], [alert], [], []],
  ['replaces a changed notification', [alert], [changedAlert], [], [changedAlert]],
  ['replaces a notification with no signature', [{ ...alert, signature: null }], [alert], [], [alert]],
  ['cancels an unplanned notification', [alert], [], ['adhan'], []],
  [
    'keeps an overdue notification that still applies',
    [{ ...alert, id: OVERDUE_ID, instant: NOW }],
    [],
    [],
    [],
  ],
  [
    'cancels a notification whose time was moved into the past',
    [{ ...alert, id: OVERDUE_ID }],
    [],
    [OVERDUE_ID],
    [],
  ],
  ['cancels an overdue notification that no longer applies', [{ ...alert, instant: NOW }], [], ['adhan'], []],
  ['keeps the test alert', [{ ...alert, id: 'test' }], [], [], []],
  ['skips a request whose time has passed', [], [{ ...alert, instant: NOW }], [], []],
])('%s', (_, pending, requests, idsToCancel, requestsToSchedule) => {
  expect(diffNotifications(pending, requests, NOW, [OVERDUE_ID])).toEqual({
    idsToCancel,
    requestsToSchedule,
  });
});
