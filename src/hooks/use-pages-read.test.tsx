import { createEntry, createPlan } from '@test-support/khatma-fixtures';
import { renderHook, waitFor } from '@testing-library/react-native';

import { khatmaPlanStore, pageEntryStore } from '@/stores/khatma-store';
import { flushWrites, resetStores } from '@/stores/persistence';

import { usePagesRead } from './use-pages-read';

it('sums the entries within the range from the overlapping plans alone', async () => {
  khatmaPlanStore.merge([
    createPlan({ id: 'old', startDate: '2026-11-01', state: 'abandoned', closedDate: '2026-11-20' }),
    createPlan({ id: 'previous', startDate: '2026-12-20', state: 'abandoned', closedDate: '2027-01-02' }),
    createPlan({ startDate: '2027-01-03' }),
  ]);
  pageEntryStore.merge([
    createEntry('2027-01-01', 100, 'previous'),
    createEntry('2027-01-02', 7, 'previous'),
    createEntry('2027-01-08', 5),
    createEntry('2027-01-09', 100),
  ]);
  await flushWrites();
  await resetStores();

  const { result } = await renderHook(() => usePagesRead('2027-01-02', '2027-01-08'));

  await waitFor(() => expect(result.current).toEqual({ loadState: 'loaded', pageCount: 12 }));
  expect(pageEntryStore.useStore.getState().loadStates).toEqual({ previous: 'loaded', plan: 'loaded' });
});
