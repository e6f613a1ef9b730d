export const settingsMessages = {
  ar: {
    title: 'الإعدادات',
    notifications: 'التنبيهات',
    language: 'اللغة',
    theme: 'المظهر',
    themes: { system: 'تلقائي', light: 'فاتح', dark: 'داكن' },
    digits: 'الأرقام',
    digitSystems: { arabicIndic: 'مشرقية ١٢٣', western: 'مغربية 123' },
  },
  en: {
    title: 'Settings',
    notifications: 'Notifications',
    language: 'Language',
    theme: 'Appearance',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    digits: 'Digits',
    digitSystems: { arabicIndic: 'Arabic-Indic ١٢٣', western: 'Western 123' },
  },
};
