export const SIGNAL_CLIP_IDS = {
  bellSingle: 'signal_bell_single',
  bellTriple: 'signal_bell_triple',
  clapper: 'signal_clapper',
} as const;

export const ANNOUNCEMENT_CLIP_IDS = {
  getReady: 'announcement_get_ready',
  rest: 'announcement_rest',
  finalRound: 'announcement_final_round',
  workoutComplete: 'announcement_workout_complete',
} as const;

/** The trainer's introduction, which the voice picker plays. */
export const SAMPLE_CLIP_ID = 'sample';

/** `number` is 1 to 6: a numbered punch, or a second of the countdown. */
export function getNumberClipId(number: number): string {
  return `number_${number}`;
}

/** `roundNumber` is 1 to 15. */
export function getRoundClipId(roundNumber: number): string {
  return `round_${roundNumber}`;
}
