import type { Citation, LocalizedText } from '../types';
import afterPrayer from './after-prayer.json';
import evening from './evening.json';
import morning from './morning.json';
import sleep from './sleep.json';

export type Dhikr = {
  id: string;
  title: LocalizedText;
  arabic: string;
  english: string;
  target: number;
  virtue: LocalizedText;
  citations: Citation[];
  /** The prayers to which an after-prayer dhikr is limited. */
  onlyAfter?: string[];
};

/** Each category's adhkar in display order. JSON imports widen literals, so the content test checks the types. */
export const ADHKAR = {
  morning: morning as Dhikr[],
  evening: evening as Dhikr[],
  afterPrayer: afterPrayer as Dhikr[],
  sleep: sleep as Dhikr[],
};
