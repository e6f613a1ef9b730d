import type { CompanionsServices } from '@/services/companions-services';

export function createCompanionsStandIns(): CompanionsServices {
  return {};
}
