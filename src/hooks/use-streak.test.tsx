import { RIYADH } from '@dev/sample-data/locations';
import { saveCompleteDays } from '@test-support/prayer-logs';
import { renderHook } from '@testing-library/react-native';

import { countRunBefore } from '@/lib/prayer-log/streak';
import { useClockStore } from '@/stores/clock-store';
import { prayerLogStore } from '@/stores/prayer-log-store';

import { SavedLocationContext } from './use-saved-location';
import { useStreak } from './use-streak';

jest.mock('@/lib/prayer-log/streak', () => {
  const streak = jest.requireActual('@/lib/prayer-log/streak');
  return { ...streak, countRunBefore: jest.fn(streak.countRunBefore) };
});

function LocationProvider({ children }) {
  return <SavedLocationContext value={RIYADH}>{children}</SavedLocationContext>;
}

it('scans the earlier months once for all callers', async () => {
  saveCompleteDays('2026-11-01', '2027-01-09');
  await prayerLogStore.loadAll();
  useClockStore.setState({ now: Date.parse('2027-01-10T13:00+03:00') });

  const { result } = await renderHook(() => [useStreak(), useStreak()], { wrapper: LocationProvider });

  expect(result.current).toMatchObject([{ dayCount: 70 }, { dayCount: 70 }]);
  expect(countRunBefore).toHaveBeenCalledTimes(1);
});
