import { useSettings } from '@features/settings';
import { useActiveVoice } from '@features/voices';
import { useMemo } from 'react';

import { countCalledCombinations, type RoundOptions } from '../domain';

type CalledCombinationCounter = (round: Omit<RoundOptions, 'voicePack' | 'calloutStyle'>) => number;

/** Returns `countCalledCombinations` for the athlete's voice, or `undefined` until it has loaded. */
export function useCalledCombinationCounter(): CalledCombinationCounter | undefined {
  const { calloutStyle } = useSettings();
  const voicePack = useActiveVoice().data?.pack;

  return useMemo<CalledCombinationCounter | undefined>(
    () => voicePack && ((round) => countCalledCombinations({ ...round, voicePack, calloutStyle })),
    [voicePack, calloutStyle],
  );
}
