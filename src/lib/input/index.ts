export { parseInteger } from './integer';
export { normalizeSearchText } from './search-text';
