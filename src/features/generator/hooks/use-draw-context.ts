import type { WorkoutOptions } from '@core/training';
import { useCombinations } from '@features/combinations';
import { useUncalledCounter } from '@features/playback';

import { type DrawContext, listCandidates } from '../domain';

/** Returns `undefined` until the library and the voice have loaded. */
export function useDrawContext(options: WorkoutOptions): DrawContext | undefined {
  const { data: library } = useCombinations();
  const countUncalled = useUncalledCounter();
  if (!library || !countUncalled) return undefined;

  return { options, candidates: listCandidates(library, options), countUncalled };
}
