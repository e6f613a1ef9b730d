export const accountMessages = { ar: {}, en: {} };
