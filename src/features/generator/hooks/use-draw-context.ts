import { useCombinations } from '@features/combinations';
import { useCalledCombinationCounter } from '@features/playback';
import type { GeneratorOptions } from '@features/settings/domain';

import { type DrawContext, listCandidates } from '../domain';

/** Returns `undefined` until the library and the voice have loaded. */
export function useDrawContext(options: GeneratorOptions): DrawContext | undefined {
  const { data: library } = useCombinations();
  const countCalledCombinations = useCalledCombinationCounter();
  if (!library || !countCalledCombinations) return undefined;

  return { options, candidates: listCandidates(library, options), countCalledCombinations };
}
