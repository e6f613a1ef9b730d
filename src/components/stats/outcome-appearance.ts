import { STATUS_ICONS, STATUS_TONES } from '@/components/prayers/prayer-icons';
import type { IconName } from '@/components/ui';
import type { PrayerOutcome } from '@/lib/stats';
import type { Tone } from '@/theme';

export const OUTCOME_APPEARANCES: Record<PrayerOutcome, { icon: IconName; tone: Tone }> = {
  mosque: { icon: STATUS_ICONS.mosque, tone: STATUS_TONES.mosque },
  home: { icon: STATUS_ICONS.home, tone: STATUS_TONES.home },
  missed: { icon: STATUS_ICONS.missed, tone: STATUS_TONES.missed },
  unlogged: { icon: 'remove', tone: 'neutral' },
  pending: { icon: 'clock', tone: 'neutral' },
  untracked: { icon: 'remove', tone: 'neutral' },
  excused: { icon: 'pause', tone: 'neutral' },
};
