import { saveCompleteDays } from '@test-support/prayer-logs';
import { pressControl, renderApp, restartApp } from '@test-support/render-app';
import { screen } from 'expo-router/testing-library';

import { excusedPeriodStore, getExcusedPeriods } from '@/stores/excused-period-store';
import { prayerLogStore } from '@/stores/prayer-log-store';

function savePeriod(firstDate, lastDate) {
  const end = lastDate ? { date: lastDate, prayer: 'isha' } : null;
  excusedPeriodStore.save({ id: firstDate, start: { date: firstDate, prayer: 'fajr' }, end });
}

function saveMissedFajr(date) {
  prayerLogStore.save({ date, prayer: 'fajr', status: 'missed', loggedAt: Date.now() });
}

describe('excused periods', () => {
  it('starts one from Today at the current unlogged prayer', async () => {
    await renderApp();
    await pressControl(/^Excused days/);
    await pressControl('Start an excused period');
    await pressControl('Save');
    expect(getExcusedPeriods()).toMatchObject([
      { start: { date: '2027-01-10', prayer: 'dhuhr' }, end: null },
    ]);
  });

  it('offers no logging for an excused prayer', async () => {
    await renderApp({ prepare: () => savePeriod('2027-01-08') });
    expect(screen.queryAllByRole('checkbox')).toEqual([]);
  });

  it('ends one from Today, which makes the current prayer due', async () => {
    await renderApp({ prepare: () => savePeriod('2027-01-08') });
    await pressControl('End excused period');
    await pressControl('Save');
    expect(screen.getByRole('checkbox', { name: 'Dhuhr: Home' })).toBeEnabled();
  });

  it('keeps the streak across five excused days', async () => {
    await renderApp({
      prepare: () => {
        saveCompleteDays('2027-01-01', '2027-01-02');
        savePeriod('2027-01-03', '2027-01-07');
        saveCompleteDays('2027-01-08', '2027-01-09');
      },
    });
    expect(screen.getByRole('button', { name: 'Streak: 4 days' })).toBeOnTheScreen();
  });

  it('asks after 15 days whether it has ended', async () => {
    await renderApp({ prepare: () => savePeriod('2026-12-26') });
    expect(screen.getByText(/Has your excused period ended/)).toBeOnTheScreen();
  });

  it('does not ask again after "Not yet"', async () => {
    await renderApp({ prepare: () => savePeriod('2026-12-26') });
    await pressControl('Not yet');
    await restartApp();
    expect(screen.queryByText(/Has your excused period ended/)).toBeNull();
  });

  it('corrects the start afterwards', async () => {
    await renderApp({ path: '/excused', prepare: () => savePeriod('2027-01-05', '2027-01-07') });
    await pressControl(/^From Fajr, Tuesday/);
    await pressControl('First excused prayer: previous day');
    await pressControl('Save');
    expect(screen.getByText('From Fajr, Monday')).toBeOnTheScreen();
  });

  it('refuses an end before the start and names the cause', async () => {
    await renderApp({ path: '/excused', prepare: () => savePeriod('2027-01-05', '2027-01-05') });
    await pressControl(/^From Fajr/);
    await pressControl('Last excused prayer: previous day');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/comes before the first/);
  });

  it('restores a deleted period on undo', async () => {
    await renderApp({ path: '/excused', prepare: () => savePeriod('2027-01-05', '2027-01-07') });
    await pressControl(/^From Fajr/);
    await pressControl('Delete excused period');
    expect(getExcusedPeriods()).toHaveLength(0);
    await pressControl('Undo');
    expect(getExcusedPeriods()).toHaveLength(1);
  });
});

describe('make-up prayers', () => {
  it('lists a missed prayer of any age', async () => {
    await renderApp({ path: '/make-up', prepare: () => saveMissedFajr('2025-03-02') });
    expect(screen.getByText('2 March 2025')).toBeOnTheScreen();
  });

  it('leaves out a missed prayer that is excused', async () => {
    await renderApp({
      path: '/make-up',
      prepare: () => {
        saveMissedFajr('2027-01-06');
        savePeriod('2027-01-05', '2027-01-07');
      },
    });
    expect(screen.getByText('Nothing to make up')).toBeOnTheScreen();
  });

  it('clears a prayer that is made up', async () => {
    await renderApp({ path: '/make-up', prepare: () => saveMissedFajr('2027-01-09') });
    await pressControl('Mark done: Fajr, Yesterday');
    await restartApp('/make-up');
    expect(screen.getByText('Nothing to make up')).toBeOnTheScreen();
  });

  it('leaves the streak as it was', async () => {
    await renderApp({
      path: '/make-up',
      prepare: () => {
        saveCompleteDays('2027-01-05', '2027-01-09');
        saveMissedFajr('2027-01-07');
      },
    });
    await pressControl(/^Mark done: Fajr/);
    await pressControl('Back');
    expect(screen.getByRole('button', { name: 'Streak: 2 days' })).toBeOnTheScreen();
  });
});
