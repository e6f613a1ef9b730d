import type { ChallengeTemplate } from '@contract/enums';

import type { IconName } from '@/components/ui';

export const TEMPLATE_ICONS: Record<ChallengeTemplate, IconName> = {
  fajrJamaah: 'mosque',
  istighfar: 'beads',
  custom: 'flag',
};
