import type { SearchIndex } from './search-index';
import { loadAreaIndexes } from './table';

/** Returns the rows whose area is one of `areaIndexes`, in table order. */
export function listRowsInAreas(areaIndexes: Set<number>): number[] {
  const rowIndexes: number[] = [];
  loadAreaIndexes().forEach((areaIndex, rowIndex) => {
    if (areaIndexes.has(areaIndex)) rowIndexes.push(rowIndex);
  });
  return rowIndexes;
}

/** Returns those of `rowIndexes` whose line of keys contains `pattern`. */
export function filterRows({ lines }: SearchIndex, pattern: string, rowIndexes: number[]): number[] {
  return rowIndexes.filter((rowIndex) => lines[rowIndex]?.includes(pattern));
}

/**
 * Returns the first `limit` rows whose line of keys contains `pattern`. Without a JIT, one native
 * search of the index's text is several times faster than `filterRows` over all rows.
 */
export function scanRows({ text, lineEnds }: SearchIndex, pattern: string, limit: number): number[] {
  const rowIndexes: number[] = [];
  let rowIndex = 0;
  let offset = text.indexOf(pattern);
  while (offset !== -1 && rowIndexes.length < limit) {
    while ((lineEnds[rowIndex] ?? Infinity) < offset) rowIndex++;
    rowIndexes.push(rowIndex);
    offset = text.indexOf(pattern, lineEnds[rowIndex]);
  }
  return rowIndexes;
}
