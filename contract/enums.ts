export const LANGUAGES = ['ar', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const VISIBILITIES = ['all', 'prayedOnly', 'none'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const CHALLENGE_TEMPLATES = ['fajrJamaah', 'istighfar', 'custom'] as const;
export type ChallengeTemplate = (typeof CHALLENGE_TEMPLATES)[number];

export type SharedPrayerName = 'fajr' | 'dhuhr' | 'asr' | 'maghrib' | 'isha';
export type SharedPrayerStatus = 'mosque' | 'home' | 'missed';
export type MessageType = 'dua' | 'reminder';
