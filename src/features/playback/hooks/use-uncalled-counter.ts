import { useSettings } from '@features/settings';
import { useActiveVoice } from '@features/voices';

import { createUncalledCounter, type UncalledCounter } from '../domain';

/** Returns the counter for the athlete's voice, or `undefined` until the voice has loaded. */
export function useUncalledCounter(): UncalledCounter | undefined {
  const { calloutStyle } = useSettings();
  const voicePack = useActiveVoice().data?.pack;
  return voicePack && createUncalledCounter(voicePack, calloutStyle);
}
