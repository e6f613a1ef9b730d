import { createEntry, createPlan } from '@test-support/khatma-fixtures';

import { resumePlan, saveEntry } from './khatma-actions';
import {
  getKhatmaPlans,
  khatmaPlanStore,
  listKhatmaCatchUpDates,
  loadActiveKhatma,
  pageEntryStore,
  reconcileKhatmaPlans,
} from './khatma-store';
import { eraseStorage, flushWrites, resetStores } from './persistence';

const completedPlan = createPlan({ state: 'completed', closedDate: '2027-01-20' });
const newerPlan = createPlan({ id: 'newer', startDate: '2027-01-21' });

/** Stores the records and leaves the stores unloaded. */
async function storeRecords(plans, entries = []) {
  await eraseStorage();
  khatmaPlanStore.merge(plans);
  pageEntryStore.merge(entries);
  await flushWrites();
  await resetStores();
}

function getStates() {
  return Object.fromEntries(getKhatmaPlans().map(({ id, state }) => [id, state]));
}

describe('loadActiveKhatma', () => {
  it('loads the entries of the active plan only', async () => {
    await storeRecords([completedPlan, newerPlan], [createEntry('2027-01-20', 604)]);
    expect(await loadActiveKhatma()).toBe(true);
    expect(pageEntryStore.useStore.getState().loadStates).toEqual({ newer: 'loaded' });
  });

  it('completes an active plan whose stored entries reach the last page', async () => {
    await storeRecords([createPlan()], [createEntry('2027-01-20', 604)]);
    await loadActiveKhatma();
    expect(getStates()).toEqual({ plan: 'completed' });
  });
});

describe('listKhatmaCatchUpDates', () => {
  it('lists the dates of the active plan', async () => {
    await storeRecords([createPlan()]);
    await loadActiveKhatma();
    expect(listKhatmaCatchUpDates('2027-01-01', 3)).toEqual(['2027-01-02', '2027-01-03']);
  });

  it('is unchanged after the entry that completed the plan is deleted', async () => {
    await storeRecords([createPlan()]);
    await loadActiveKhatma();
    const entry = createEntry('2027-01-10', 604);

    saveEntry(entry);
    saveEntry({ ...entry, isDeleted: true });

    expect(listKhatmaCatchUpDates('2027-01-10', 1)).toEqual(['2027-01-10']);
  });

  it('starts the day after a plan is resumed', async () => {
    const plan = createPlan({ state: 'abandoned', closedDate: '2027-01-03' });
    await storeRecords([plan]);
    await reconcileKhatmaPlans();

    resumePlan(plan, '2027-01-10');

    expect(listKhatmaCatchUpDates('2027-01-10', 2)).toEqual(['2027-01-11']);
  });

  it('is empty while the entries are not loaded', async () => {
    await storeRecords([createPlan()]);
    await khatmaPlanStore.loadAll();
    expect(listKhatmaCatchUpDates('2027-01-01', 3)).toEqual([]);
  });
});

describe('reconcileKhatmaPlans', () => {
  it('changes nothing when the plans match their entries', async () => {
    const abandonedPlan = createPlan({ id: 'abandoned', state: 'abandoned', closedDate: '2027-01-03' });
    const plans = [abandonedPlan, completedPlan, newerPlan];
    await storeRecords(plans, [createEntry('2027-01-20', 604)]);
    await reconcileKhatmaPlans();
    expect(getKhatmaPlans()).toEqual(plans);
  });

  it('completes a plan whose entries sum above 604, on the date of its last entry', async () => {
    await storeRecords([createPlan()], [createEntry('2027-01-09', 400), createEntry('2027-01-05', 400)]);
    await reconcileKhatmaPlans();
    expect(getKhatmaPlans()).toMatchObject([{ state: 'completed', closedDate: '2027-01-09' }]);
  });

  it('reopens a completed plan that has unread pages', async () => {
    await storeRecords([completedPlan], [createEntry('2027-01-20', 600)]);
    await reconcileKhatmaPlans();
    expect(getKhatmaPlans()).toMatchObject([{ state: 'active', closedDate: null }]);
  });

  it('keeps only the newest of several active plans', async () => {
    await storeRecords([createPlan(), newerPlan]);
    await reconcileKhatmaPlans();
    expect(getStates()).toEqual({ plan: 'abandoned', newer: 'active' });
  });

  it('keeps an older active plan when the newer one turns out to be complete', async () => {
    await storeRecords([createPlan(), newerPlan], [createEntry('2027-01-22', 604, 'newer')]);
    await reconcileKhatmaPlans();
    expect(getStates()).toEqual({ plan: 'active', newer: 'completed' });
  });

  it('moves the closed date to a later merged entry', async () => {
    const plan = createPlan({ state: 'abandoned', closedDate: '2027-01-03' });
    await storeRecords([plan], [createEntry('2027-01-08', 5)]);
    await reconcileKhatmaPlans();
    expect(getKhatmaPlans()).toMatchObject([{ state: 'abandoned', closedDate: '2027-01-08' }]);
  });
});

describe('saveEntry on a completed plan while another is active', () => {
  const entry = createEntry('2027-01-20', 604);

  beforeEach(async () => {
    await storeRecords([completedPlan, newerPlan], [entry]);
    await Promise.all([khatmaPlanStore.loadAll(), pageEntryStore.loadAll()]);
    saveEntry({ ...entry, pages: 600 });
  });

  it('abandons the plan instead of reopening it', () => {
    expect(getStates()).toEqual({ plan: 'abandoned', newer: 'active' });
  });

  it('completes the plan again when the entry is restored', () => {
    saveEntry(entry);
    expect(getStates()).toEqual({ plan: 'completed', newer: 'active' });
  });
});
