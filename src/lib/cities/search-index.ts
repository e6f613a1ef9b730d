import { createDefaultKeyLine } from './search-keys';
import { loadColumn, loadTableFile } from './table';

export type Script = 'latin' | 'arabic';

export type SearchIndex = {
  /** One line of search keys per row. */
  lines: string[];
  /** `lines`, newline-delimited. */
  text: string;
  /** The offset in `text` at which each line ends. */
  lineEnds: number[];
};

const cachedIndexes: Partial<Record<Script, SearchIndex>> = {};

export function loadSearchIndex(script: Script): SearchIndex {
  return (cachedIndexes[script] ??= createSearchIndex(script));
}

function createSearchIndex(script: Script): SearchIndex {
  const storedLines = loadTableFile()[`${script}Keys`].split('\n');
  const lines = loadColumn(`${script}Names`).map(
    (name, rowIndex) => storedLines[rowIndex] || createDefaultKeyLine(name),
  );
  let lineEnd = -1;
  return { lines, text: lines.join('\n'), lineEnds: lines.map((line) => (lineEnd += line.length + 1)) };
}
