import type { IconName } from '@/components/ui';
import type { Occasion } from '@/lib/hijri-calendar';
import type { Tone } from '@/theme';

export const OCCASION_APPEARANCE: Record<Occasion, { icon: IconName; tone: Tone }> = {
  ashura: { icon: 'calendar', tone: 'primary' },
  ramadan: { icon: 'moon', tone: 'primary' },
  eidAlFitr: { icon: 'star', tone: 'success' },
  arafah: { icon: 'sun', tone: 'primary' },
  eidAlAdha: { icon: 'star', tone: 'success' },
  tashriq: { icon: 'kaaba', tone: 'success' },
  whiteDays: { icon: 'moon', tone: 'primary' },
};
