export type LocalizedText = { ar: string; en: string };

/** `excerpt` is the source's own Arabic words on which a virtue or instruction rests. */
export type Citation =
  | { collection: 'quran'; verses: string; excerpt: string }
  | { collection: 'bukhari' | 'muslim'; hadithNumber: number; excerpt: string }
  | {
      collection: 'abudawud' | 'tirmidhi' | 'nasai' | 'ibnmajah';
      hadithNumber: number;
      excerpt: string;
      grade: 'sahih' | 'hasan';
      grader: string;
      isDisputed?: true;
    }
  | { collection: 'other'; reference: LocalizedText };
