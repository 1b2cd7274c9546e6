import type { Combination } from '@features/combinations/domain';

// SCAFFOLD
export const FINISH_ADAPTATIONS: Combination[] = [];
