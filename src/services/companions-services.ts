export type CompanionsServices = object;
