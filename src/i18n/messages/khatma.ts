export const khatmaMessages = { ar: {}, en: {} };
