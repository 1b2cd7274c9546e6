import { useServices } from '@core/services';
import { useSettings } from '@features/settings';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createVoiceQuery, type LoadedVoice } from '../voice-queries';

export function useActiveVoice(): UseQueryResult<LoadedVoice> {
  return useQuery(createVoiceQuery(useServices(), useSettings().voiceId));
}
