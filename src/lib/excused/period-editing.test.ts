import { isReviewDue, listPeriodCorrections, validatePeriod } from '.';

const createRef = (day, prayer) => ({ date: `2027-01-${day}`, prayer });
const EXISTING = { start: createRef('10', 'asr'), end: createRef('15', 'dhuhr') };

it.each([
  ['ends before it starts', createRef('20', 'asr'), createRef('20', 'dhuhr'), 'endBeforeStart'],
  ['shares one prayer with another', createRef('15', 'dhuhr'), createRef('16', 'isha'), 'overlap'],
  ['is ongoing and starts before another', createRef('01', 'fajr'), null, 'overlap'],
  ['starts at the prayer after another', createRef('15', 'asr'), null, null],
  ['covers one prayer', createRef('20', 'asr'), createRef('20', 'asr'), null],
])('validates a period that %s', (_, start, end, expectedError) => {
  expect(validatePeriod({ start, end }, [EXISTING])).toBe(expectedError);
});

it.each([
  ['2027-01-15', false],
  ['2027-01-16', true],
])('on %s, a review of a period begun on 2027-01-01 is due: %s', (today, isDue) => {
  expect(isReviewDue({ start: createRef('01', 'fajr'), end: null }, today)).toBe(isDue);
});

describe('listPeriodCorrections', () => {
  const ongoing = { id: 'ongoing', start: createRef('10', 'asr'), end: null, updatedAt: 2 };
  const createOther = (start, end, updatedAt) => ({ id: 'other', start, end, updatedAt });

  it('ends an ongoing period before a newer one that starts later', () => {
    const other = createOther(createRef('12', 'fajr'), createRef('15', 'isha'), 3);
    expect(listPeriodCorrections([ongoing, other])).toEqual([{ ...ongoing, end: createRef('11', 'isha') }]);
  });

  it('deletes an ongoing period whose start a newer one covers', () => {
    const other = createOther(ongoing.start, null, 3);
    expect(listPeriodCorrections([ongoing, other])).toEqual([{ ...ongoing, isDeleted: true }]);
  });

  it.each([
    ['an older record that overlaps it', createOther(createRef('08', 'fajr'), createRef('12', 'isha'), 1)],
    [
      'a newer record that ended before it',
      createOther(createRef('01', 'fajr'), createRef('10', 'dhuhr'), 3),
    ],
  ])('keeps an ongoing period beside %s', (_, other) => {
    expect(listPeriodCorrections([ongoing, other])).toEqual([]);
  });
});
