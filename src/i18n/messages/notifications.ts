export const notificationsMessages = { ar: {}, en: {} };
