import type { IconName } from '@/components/ui';
import type { AdhkarCategory } from '@/lib/adhkar';
import { SKY_GRADIENTS } from '@/theme';

export const CATEGORY_APPEARANCE = {
  morning: { icon: 'sun', gradient: SKY_GRADIENTS.morning },
  evening: { icon: 'sunset', gradient: SKY_GRADIENTS.dawn },
  afterPrayer: { icon: 'mosque', gradient: SKY_GRADIENTS.midday },
  sleep: { icon: 'moon', gradient: SKY_GRADIENTS.dusk },
} satisfies Record<AdhkarCategory, { icon: IconName; gradient: readonly string[] }>;
