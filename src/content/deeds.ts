import deeds from './deeds.json';
import type { Citation, LocalizedText } from './types';

export const DEED_GROUPS = ['worship', 'family', 'people', 'speech', 'heart'] as const;

export type DeedGroup = (typeof DEED_GROUPS)[number];
export type DeedKind = 'good' | 'shortcoming';

export type Deed = {
  id: string;
  kind: DeedKind;
  group: DeedGroup;
  title: LocalizedText;
  /** The virtue of a good deed, or the warning against a shortcoming. */
  virtue: LocalizedText;
  /** Set for shortcomings only. */
  remedy?: LocalizedText;
  citations: Citation[];
};

/** The catalogue in display order. JSON imports widen literals, so the content test checks the types. */
export const DEEDS = deeds as Deed[];

const DEEDS_BY_ID = new Map(DEEDS.map((deed) => [deed.id, deed]));

/** Returns undefined for null, and for an id from a backup that this catalogue does not have. */
export function findDeed(catalogId: string | null): Deed | undefined {
  return catalogId === null ? undefined : DEEDS_BY_ID.get(catalogId);
}
