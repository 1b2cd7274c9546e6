export type { DrawContext } from './draw-round';
export { generateWorkout, listCandidates, redrawRounds } from './generate-workout';
