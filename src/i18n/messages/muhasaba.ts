export const muhasabaMessages = { ar: {}, en: {} };
