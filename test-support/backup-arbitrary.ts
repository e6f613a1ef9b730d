import fc from 'fast-check';

import { PRAYER_STATUSES } from '@/lib/prayer-log';
import { PRAYERS } from '@/lib/prayer-times';
import { addDays, getWeekStart } from '@/lib/time';

const date = fc.integer({ min: 0, max: 3650 }).map((dayCount) => addDays('2017-01-01', dayCount));
const instant = fc.integer({ min: 1_000_000_000_000, max: 1_800_000_000_000 });
const id = fc.uuid();
const prayer = fc.constantFrom(...PRAYERS);
const text = fc.string({ unit: 'binary', maxLength: 60 });

function createRecords(fields) {
  const model = { ...fields, isDeleted: fc.constantFrom(undefined, true) };
  return fc.array(fc.record(model, { noNullPrototype: true }), { maxLength: 12 });
}

/** Record drafts by backup section. Plans are abandoned, since an import corrects a state that their entries contradict. */
export const recordDraftsArbitrary = fc.record({
  prayerLogs: createRecords({ date, prayer, status: fc.constantFrom(...PRAYER_STATUSES), loggedAt: instant }),
  excusedPeriods: createRecords({ id, start: fc.record({ date, prayer }), end: fc.constant(null) }),
  dhikrSessions: createRecords({
    date,
    category: fc.constant('afterPrayer'),
    prayer,
    counts: fc.dictionary(id, fc.nat(100)),
  }),
  khatmaPlans: createRecords({
    id,
    startDate: date,
    days: fc.integer({ min: 1, max: 365 }),
    juzBoundaries: fc.constantFrom('madinah', 'twentyPages'),
    state: fc.constant('abandoned'),
    closedDate: date,
  }),
  pageEntries: createRecords({
    id,
    planId: id,
    date,
    pages: fc.integer({ min: 1, max: 40 }),
    createdAt: instant,
  }),
  covenants: createRecords({ date, text, confirmedAt: fc.option(instant) }),
  deedEntries: createRecords({
    id,
    date,
    kind: fc.constantFrom('good', 'shortcoming'),
    catalogId: fc.option(id),
    text,
    createdAt: instant,
  }),
  weeklyReviews: createRecords({
    weekStart: date.map(getWeekStart),
    q1: text,
    q2: text,
    q3: text,
    savedAt: instant,
  }),
});
