import { useToday } from '@/hooks/use-clock';
import { usePrayerSchedule } from '@/hooks/use-saved-location';
import { getSkyPeriod, type SkyPeriod } from '@/lib/sky';
import { useClockStore } from '@/stores/clock-store';
import { SKY_GRADIENTS } from '@/theme';

export function useSkyGradient(): (typeof SKY_GRADIENTS)[SkyPeriod] {
  const times = usePrayerSchedule().getTimes(useToday());
  return useClockStore(({ now }) => SKY_GRADIENTS[getSkyPeriod(times, now)]);
}
