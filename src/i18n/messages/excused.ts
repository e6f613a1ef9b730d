export const excusedMessages = { ar: {}, en: {} };
