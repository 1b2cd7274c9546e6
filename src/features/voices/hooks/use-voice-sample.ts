import type { AudioPlayer } from '@core/audio';
import { useServices } from '@core/services';
import { useShowToast } from '@shared/components';
import { useEffect, useState } from 'react';

import type { VoiceOption } from '../domain/voice-options';
import { loadSample, writeSampleFile } from '../voice-sample';

export type SampleState =
  { status: 'idle' | 'loading' } | { status: 'playing'; durationMs: number };

interface VoiceSample {
  getSampleState: (voice: VoiceOption) => SampleState;
  toggleSample: (voice: VoiceOption) => void;
}

/** Plays one voice's sample at a time, and stops it on unmount. */
export function useVoiceSample(): VoiceSample {
  const services = useServices();
  const showToast = useShowToast();
  const [sampledVoice, setSampledVoice] = useState<VoiceOption | null>(null);
  const [state, setState] = useState<SampleState>({ status: 'idle' });

  useEffect(() => {
    if (!sampledVoice) return;
    const controller = new AbortController();
    const { signal } = controller;
    const isInstalled = sampledVoice.pack !== undefined;
    let player: AudioPlayer | undefined;

    function handleFailure(error: unknown): void {
      if (signal.aborted) return;
      // The sample of a voice that is not installed is expected to fail offline.
      if (isInstalled) services.crashReporter.recordError('audio', error);
      setSampledVoice(null);
      showToast({
        tone: 'error',
        title: 'Couldn’t play the sample',
        message: isInstalled ? 'Try again in a moment.' : 'Check your connection and try again.',
      });
    }

    async function playSample(voice: VoiceOption): Promise<void> {
      const sample = await loadSample(services, voice, signal);
      if (signal.aborted) return;
      player = await services.createAudioPlayer(writeSampleFile(services, sample), (event) => {
        if (event.error) handleFailure(new Error(event.error));
        else if (event.didJustFinish) setSampledVoice(null);
      });
      if (signal.aborted) return player.release();
      player.play();
      setState({ status: 'playing', durationMs: sample.durationMs });
    }

    playSample(sampledVoice).catch(handleFailure);
    return () => {
      controller.abort();
      player?.release();
    };
  }, [sampledVoice, services, showToast]);

  return {
    getSampleState: (voice) => (voice.id === sampledVoice?.id ? state : { status: 'idle' }),
    toggleSample(voice) {
      setState({ status: 'loading' });
      setSampledVoice(voice.id === sampledVoice?.id ? null : voice);
    },
  };
}
