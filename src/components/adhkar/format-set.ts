import type { Formatter } from '@/i18n/formatter';
import type { AdhkarSet, SetProgress } from '@/lib/adhkar';

/** Returns the category's name, or the prayer's for an after-prayer set. */
export function formatSetName(
  { date, category, prayer }: AdhkarSet,
  { t, formatPrayerName }: Formatter,
): string {
  if (!prayer) return t(`adhkar.categories.${category}`);
  return t('adhkar.afterPrayer', { prayer: formatPrayerName({ date, prayer }) });
}

function formatProgress(
  { completedCount, totalCount, isStarted, isComplete }: SetProgress,
  { t }: Formatter,
): string {
  if (isComplete) return t('adhkar.completed');
  if (isStarted) return t('adhkar.progress', { value: completedCount, total: totalCount });
  return t('adhkar.dhikrCount', { count: totalCount });
}

/** Returns the progress in words, preceded by the prayer for an after-prayer set. */
export function formatSetStatus(set: AdhkarSet, progress: SetProgress, formatter: Formatter): string {
  const status = formatProgress(progress, formatter);
  if (!set.prayer) return status;
  return formatter.t('common.joined', { first: formatSetName(set, formatter), second: status });
}
