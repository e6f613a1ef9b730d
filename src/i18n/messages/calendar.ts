export const calendarMessages = { ar: {}, en: {} };
