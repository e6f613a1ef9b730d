import AsyncStorage from '@react-native-async-storage/async-storage';
import { pressControl, renderApp, restartApp, resumeApp } from '@test-support/render-app';
import { failReads } from '@test-support/storage-faults';
import { typeText } from '@test-support/user-actions';
import { act, screen } from 'expo-router/testing-library';

import { deedEntryStore, hasWeeklyReview } from '@/stores/muhasaba-store';
import { saveReviewDraft } from '@/stores/review-draft-store';

const TAB_PATH = '/muhasaba';
const REVIEW_PATH = '/muhasaba/review';
const THURSDAY = '2027-01-14 20:00';
const FRIDAY = '2027-01-15 14:00';
const FIRST_QUESTION = 'What do I thank Allah for this week?';

it('acceptance check 8: on Thursday the review is locked and shows the unlock day', async () => {
  await renderApp({ path: TAB_PATH, now: THURSDAY });
  await pressControl(/^Friday review/);
  expect(screen.getByRole('heading', { name: 'Opens Friday 15 January at Fajr' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(FIRST_QUESTION)).toBeNull();
});

it('opens at Friday’s Fajr, not at midnight', async () => {
  await renderApp({ path: REVIEW_PATH, now: '2027-01-15 05:00' });
  expect(screen.queryByLabelText(FIRST_QUESTION)).toBeNull();
  await resumeApp('2027-01-15 05:30');
  expect(screen.getByLabelText(FIRST_QUESTION)).toBeOnTheScreen();
});

it('keeps last week’s review editable beside the locked one', async () => {
  await renderApp({ path: TAB_PATH, sample: 'one-month', now: THURSDAY });
  await pressControl(/^Last week’s review/);
  expect(screen.getByLabelText(FIRST_QUESTION)).toHaveDisplayValue('I kept Fajr on most days.');
});

it('does not offer a week that ended before the first use', async () => {
  await renderApp({ path: TAB_PATH, now: THURSDAY });
  expect(screen.queryByText('Last week’s review')).toBeNull();
});

it('shows an older review without fields', async () => {
  await renderApp({ path: '/muhasaba/reviews', sample: 'one-month' });
  await pressControl('Previous month');
  await pressControl(/^26 Dec – 1 Jan/);
  expect(screen.getByText('I kept Fajr on most days.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(FIRST_QUESTION)).toBeNull();
});

it('totals a week that spans two months', async () => {
  await renderApp({ path: `${REVIEW_PATH}?weekStart=2026-12-26`, sample: 'one-month' });
  expect(screen.getByLabelText('Adhkar sets: 14')).toBeOnTheScreen();
  expect(screen.getByLabelText('Good deeds: 7')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quran pages: 68')).toBeOnTheScreen();
});

it('saves the trimmed answer and leaves no draft', async () => {
  await renderApp({ path: TAB_PATH, now: FRIDAY });
  await pressControl(/^Friday review/);
  await typeText(FIRST_QUESTION, 'My health ');
  await pressControl('Save');
  await restartApp(TAB_PATH);
  await pressControl(/^Friday review.*Saved/);
  expect(screen.getByLabelText(FIRST_QUESTION)).toHaveDisplayValue('My health');
});

it('refuses an answer of 1,001 characters', async () => {
  await renderApp({ path: REVIEW_PATH, now: FRIDAY });
  await typeText(FIRST_QUESTION, 'a'.repeat(1001));
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/longer than 1000 characters/);
  expect(hasWeeklyReview('2027-01-09')).toBe(false);
});

it('keeps a draft across leaving the screen and a restart', async () => {
  await renderApp({ path: REVIEW_PATH, now: FRIDAY });
  await typeText(FIRST_QUESTION, 'My health');
  await pressControl('Back');
  await restartApp(TAB_PATH);
  await pressControl(/^Friday review.*Unsaved draft/);
  expect(screen.getByLabelText(FIRST_QUESTION)).toHaveDisplayValue('My health');
});

it('keeps a draft readable after its editing period', async () => {
  await renderApp({ path: REVIEW_PATH, now: FRIDAY });
  await typeText(FIRST_QUESTION, 'My health');
  await resumeApp('2027-01-22 06:00');
  expect(screen.getByRole('heading', { name: 'Unsaved draft' })).toBeOnTheScreen();
  expect(screen.getByText('My health')).toBeOnTheScreen();
});

it('reports a failed save and keeps the draft', async () => {
  await renderApp({ path: REVIEW_PATH, now: FRIDAY });
  await typeText(FIRST_QUESTION, 'My health');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  await pressControl('Save');
  expect(screen.getByText(/could not save this/)).toBeOnTheScreen();
  await restartApp(REVIEW_PATH);
  expect(screen.getByLabelText(FIRST_QUESTION)).toHaveDisplayValue('My health');
});

it('shows the not-found state for a link that names no week', async () => {
  await renderApp({ path: `${REVIEW_PATH}?weekStart=2027-01-05` });
  expect(screen.getByText('That week was not found')).toBeOnTheScreen();
});

describe.each(['weekly-reviews/2027-01', 'review-drafts'])('when %s cannot be read', (key) => {
  beforeEach(async () => {
    const saveDraft = () => saveReviewDraft('2027-01-09', { q1: 'My health', q2: '', q3: '' });
    await renderApp({ path: TAB_PATH, now: FRIDAY, prepare: saveDraft });
    failReads(key);
    await restartApp(REVIEW_PATH);
  });

  it('offers a retry instead of an empty form', () => {
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(FIRST_QUESTION)).toBeNull();
  });

  it('shows the draft after a retry, although another key is still unreadable', async () => {
    failReads('deed-entries/2020-01');
    await act(() => deedEntryStore.load(['2020-01']));

    await pressControl('Try again');

    expect(screen.getByLabelText(FIRST_QUESTION)).toHaveDisplayValue('My health');
  });
});
