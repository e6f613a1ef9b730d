import mushaf from '@/content/mushaf.json';
import type { Citation } from '@/content/types';
import type { Formatter } from '@/i18n/formatter';
import type { Translation } from '@/i18n/resources';

type GraderName = keyof Translation['citations']['graders'];

/** Returns the book and number, or the surah and verses. */
export function formatReference(citation: Citation, { t, language, formatNumber }: Formatter): string {
  if (citation.collection === 'other') return citation.reference[language];
  if (citation.collection === 'quran') {
    const [surahNumber, verses = ''] = citation.verses.split(':');
    const surah = mushaf.surahs[Number(surahNumber) - 1]?.name[language];
    return t('citations.quran', { surah, surahNumber, verses: formatNumber(verses.replace('-', '–')) });
  }
  const collection = t(`citations.collections.${citation.collection}`);
  return t('citations.hadith', { collection, number: citation.hadithNumber });
}

/** Returns the grade with its grader and any reservation. Empty for the Quran, Bukhari and Muslim. */
export function formatGrade(citation: Citation, { t }: Formatter): string {
  if (citation.collection === 'other') return t('citations.outsideCorpus');
  if (!('grade' in citation)) return '';
  const grader = t(`citations.graders.${citation.grader as GraderName}`);
  const grade = `${t(`citations.grades.${citation.grade}`, { grader })}.`;
  return citation.isDisputed ? `${grade} ${t('citations.disputed')}` : grade;
}
