import type { Formatter } from '@/i18n/formatter';
import type { LocationDraft } from '@/lib/location';

export function formatLocationName(
  { city }: Pick<LocationDraft, 'city'>,
  { t, language }: Formatter,
): string {
  return city?.[language] ?? t('location.unnamed');
}
