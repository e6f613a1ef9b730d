export const statsMessages = { ar: {}, en: {} };
