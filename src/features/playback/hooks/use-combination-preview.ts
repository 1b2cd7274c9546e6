import { useServices } from '@core/services';
import { useSettings } from '@features/settings';
import type { StrikeCode } from '@features/strikes/domain';
import { useActiveVoice } from '@features/voices';
import { useIsFocused } from '@react-navigation/native';
import { useShowToast } from '@shared/components';
import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';

import { AUDIO_ERROR_NOTICES } from '../audio-error-notices';
import { createPlayback } from '../create-playback';
import { buildPreviewTimeline, findActiveStrikeIndex, isAudioError } from '../domain';

interface CombinationPreviewState {
  isPlaying: boolean;
  /** The index of the strike that is being called. */
  activeIndex: number | null;
  togglePreview: () => void;
}

/** Plays a combination in the athlete's voice. It stops if the strikes change or the screen blurs. */
export function useCombinationPreview(
  strikeCodes: readonly StrikeCode[],
  { hasBell = false, tempo = 1 } = {},
): CombinationPreviewState {
  const services = useServices();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const { calloutStyle } = useSettings();
  const voiceQuery = useActiveVoice();
  const voicePack = voiceQuery.data?.pack;
  const [playingCodes, setPlayingCodes] = useState<readonly StrikeCode[] | null>(null);
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  if (playingCodes && !(isFocused && isEqual(playingCodes, strikeCodes))) setPlayingCodes(null);

  useEffect(() => {
    if (!playingCodes || !voicePack) return;
    const timeline = buildPreviewTimeline(playingCodes, {
      voicePack,
      calloutStyle,
      tempo,
      hasBell,
    });
    let isCurrent = true;
    const playback = createPlayback(services, {
      timeline,
      voicePack,
      onChange({ status, pauseReason, elapsedMs }) {
        if (!isCurrent) return;
        setActiveIndex(findActiveStrikeIndex(timeline.callouts[0], elapsedMs));
        if (status === 'paused' || status === 'completed') setPlayingCodes(null);
        if (isAudioError(pauseReason)) showToast(AUDIO_ERROR_NOTICES[pauseReason]);
      },
    });
    playback.play();
    return () => {
      isCurrent = false;
      playback.release();
      setActiveIndex(null);
    };
  }, [playingCodes, voicePack, calloutStyle, tempo, hasBell, services, showToast]);

  function togglePreview(): void {
    if (voiceQuery.isError) {
      showToast(AUDIO_ERROR_NOTICES.playerError);
      void voiceQuery.refetch();
    } else {
      setPlayingCodes(playingCodes ? null : strikeCodes);
    }
  }

  return { isPlaying: playingCodes !== null, activeIndex, togglePreview };
}
