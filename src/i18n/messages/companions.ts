export const companionsMessages = { ar: {}, en: {} };
