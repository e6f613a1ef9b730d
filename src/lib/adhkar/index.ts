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
  hasSetExpired,
  listAdhkar,
  parseCategory,
  suggestCategory,
} from './sets';
export {
  calculateRoundProgress,
  DEFAULT_TASBIH,
  getTasbihPhrase,
  listTasbihPhrases,
  TASBIH_TARGETS,
  tasbihSchema,
} from './tasbih';
