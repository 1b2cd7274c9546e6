export { BUNDLED_COMBINATIONS } from './bundled-combinations';
export { type Combination, getMovements, isCompatible } from './combination';
