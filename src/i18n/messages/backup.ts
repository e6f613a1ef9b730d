export const backupMessages = { ar: {}, en: {} };
