export {
  calculateSetProgress,
  countCompletedSets,
  type DhikrCounts,
  findIncompleteDhikr,
  getDhikrCount,
  isDhikrComplete,
  type SetProgress,
} from './progress';
export {
  type AdhkarCategory,
  type AdhkarSet,
  getCurrentSet,
  getSetKey,
  listAdhkar,
  suggestCategory,
} from './sets';
