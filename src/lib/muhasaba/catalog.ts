import { DEEDS, findDeed, type Deed, type DeedKind } from '@/content/deeds';
import { normalizeSearchText } from '@/lib/input';

import type { DeedEntry } from './records';

const MAX_RECENT_DEED_COUNT = 5;

type SearchKey = { deed: Deed; titleText: string; fullText: string };

let searchKeys: SearchKey[] | undefined;

function getSearchKeys(): SearchKey[] {
  searchKeys ??= DEEDS.map((deed) => {
    const titleText = normalizeSearchText(`${deed.title.ar} ${deed.title.en}`);
    const virtueText = normalizeSearchText(`${deed.virtue.ar} ${deed.virtue.en}`);
    return { deed, titleText, fullText: `${titleText} ${virtueText}` };
  });
  return searchKeys;
}

/** Splits `query` into words without the Arabic definite article, which a title may lack. */
function parseQuery(query: string): string[] {
  return normalizeSearchText(query)
    .split(' ')
    .map((word) => word.replace(/^ال(?=.{3})/, ''));
}

/** Returns the deeds of `kind` that contain every word of `query`, in either language. Title matches come first. */
export function searchDeeds(kind: DeedKind, query: string): Deed[] {
  const words = parseQuery(query);
  const containsAllWords = (text: string): boolean => words.every((word) => text.includes(word));
  const matches = getSearchKeys().filter(
    ({ deed, fullText }) => deed.kind === kind && containsAllWords(fullText),
  );
  return [
    ...matches.filter(({ titleText }) => containsAllWords(titleText)),
    ...matches.filter(({ titleText }) => !containsAllWords(titleText)),
  ].map(({ deed }) => deed);
}

/** Returns the distinct catalogue deeds of `kind` that were logged last, newest first. */
export function listRecentDeeds(entries: readonly DeedEntry[], kind: DeedKind): Deed[] {
  const deeds = entries
    .filter((entry) => entry.kind === kind)
    .sort((first, second) => second.createdAt - first.createdAt)
    .flatMap((entry) => findDeed(entry.catalogId) ?? []);
  return [...new Set(deeds)].slice(0, MAX_RECENT_DEED_COUNT);
}
