export { BUNDLED_COMBINATIONS } from './bundled-combinations';
export {
  type Combination,
  getDisciplineMovements,
  getMovements,
  isCompatible,
} from './combination';
export {
  combinationFormSchema,
  type CombinationFormValues,
  createSequenceItem,
  createUserCombination,
  getEmptyFormValues,
  getFormValues,
  listDisallowedItems,
  MAX_STRIKE_COUNT,
  type SequenceItem,
  STRIKE_COUNT_MESSAGE,
  STRIKE_COUNT_RANGE,
} from './combination-form';
export {
  type CombinationUsage,
  formatDeletionWarning,
  formatIncompatibilityWarning,
} from './combination-usage';
export { orderForLibrary } from './library-order';
export { MAX_COMBINATIONS_PER_ROUND, ROUND_LIMIT_MESSAGE } from './round-limit';
export {
  createSearchIndex,
  EMPTY_SEARCH_CRITERIA,
  searchCombinations,
  type SearchCriteria,
} from './search';
