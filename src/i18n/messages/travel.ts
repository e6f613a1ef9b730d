export const travelMessages = { ar: {}, en: {} };
