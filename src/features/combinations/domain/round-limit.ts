export const MAX_COMBINATIONS_PER_ROUND = 20;
export const ROUND_LIMIT_MESSAGE = `A round holds up to ${MAX_COMBINATIONS_PER_ROUND} combinations`;
