export const adhkarMessages = { ar: {}, en: {} };
