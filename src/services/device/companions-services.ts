import type { CompanionsServices } from '../companions-services';

export const deviceCompanionsServices: CompanionsServices = {};
