import type { Language, MessageType } from './enums';

type PresetText = Record<Language, string>;

// The du'as are plain well-wishing, attributed to no source. The Arabic is unvowelled, so that the
// second person fits a man and a woman. firestore.rules repeats the du'a ids.
export const DUA_PRESET_IDS = [
  'acceptance',
  'steadfastness',
  'ease',
  'blessing',
  'forgiveness',
  'wellbeing',
] as const;
export const REMINDER_PRESET_IDS = [
  'prayerTime',
  'fajr',
  'mosque',
  'adhkar',
  'quran',
  'encouragement',
] as const;

export type DuaPresetId = (typeof DUA_PRESET_IDS)[number];
type ReminderPresetId = (typeof REMINDER_PRESET_IDS)[number];
export type PresetId = DuaPresetId | ReminderPresetId;

export const PRESET_TEXTS: Record<PresetId, PresetText> = {
  acceptance: { ar: 'تقبّل الله صلاتك', en: 'May Allah accept your prayer' },
  steadfastness: { ar: 'ثبّتك الله وأعانك', en: 'May Allah keep you steadfast and help you' },
  ease: { ar: 'يسّر الله أمرك وشرح صدرك', en: 'May Allah ease your way and comfort your heart' },
  blessing: { ar: 'بارك الله في يومك ووقتك', en: 'May Allah bless your day and your time' },
  forgiveness: { ar: 'غفر الله لك ولوالديك', en: 'May Allah forgive you and your parents' },
  wellbeing: { ar: 'حفظك الله وعافاك', en: 'May Allah keep you safe and well' },
  prayerTime: { ar: 'حان وقت الصلاة، هيا بنا', en: 'It’s time to pray. Let’s go' },
  fajr: { ar: 'موعدنا صلاة الفجر بإذن الله', en: 'Let’s be up for Fajr, in sha Allah' },
  mosque: { ar: 'نلتقي في المسجد؟', en: 'Shall we meet at the mosque?' },
  adhkar: { ar: 'ما رأيك بدقائق للأذكار؟', en: 'How about a few minutes for adhkar?' },
  quran: { ar: 'وردك من القرآن بانتظارك', en: 'Your Quran reading is waiting for you' },
  encouragement: { ar: 'خطوة بخطوة، وأنا معك', en: 'One step at a time. I’m with you' },
};

/** Returns the heading of a message. In Arabic, `senderUsername` is direction-isolated. */
export function formatMessageTitle(type: MessageType, senderUsername: string, language: Language): string {
  const isolatedUsername = `\u2066${senderUsername}\u2069`;
  const titles: Record<MessageType, PresetText> = {
    dua: { ar: `دعاء من ${isolatedUsername}`, en: `A du‘a from ${senderUsername}` },
    reminder: { ar: `تذكير من ${isolatedUsername}`, en: `A reminder from ${senderUsername}` },
  };
  return titles[type][language];
}
