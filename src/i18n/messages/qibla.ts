export const qiblaMessages = { ar: {}, en: {} };
