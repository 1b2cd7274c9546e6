export { BUNDLED_COMBINATIONS } from './bundled-combinations';
export {
  type Combination,
  getDisciplineMovements,
  getMovements,
  isCompatible,
} from './combination';
export {
  createSearchIndex,
  EMPTY_SEARCH_CRITERIA,
  searchCombinations,
  type SearchCriteria,
} from './search';
