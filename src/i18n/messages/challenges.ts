export const challengesMessages = { ar: {}, en: {} };
