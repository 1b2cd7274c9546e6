import { DEFAULT_VOICE_ID } from '@features/settings/domain';
import type { VoiceMetadata } from '@features/voices/domain';

import type { SpeechStyle } from './clip-script';

export interface SyntheticVoice {
  metadata: VoiceMetadata;
  engine: 'flite' | 'festival';
  getEngineArguments: (durationStretch: number) => string[];
  /** The duration of speech relative to the engine's default. */
  durationStretch: Record<SpeechStyle, number>;
  /** sox effects that move the voice's energy into the band that carries through gym noise. */
  effects: string;
}

/** Increase a voice's `version` whenever its clips change, so that the app offers the update. */
export const SYNTHETIC_VOICES: SyntheticVoice[] = [
  {
    metadata: {
      id: DEFAULT_VOICE_ID,
      name: 'Marcus',
      description: 'Low and steady, American',
      version: 1,
    },
    engine: 'flite',
    getEngineArguments: (durationStretch) =>
      `-voice rms --setf duration_stretch=${durationStretch}`.split(' '),
    durationStretch: { callout: 0.72, sentence: 0.85 },
    effects: 'speed 1.06 rate 24k highpass 120 bass -10 350 equalizer 1800 0.6q +12',
  },
  {
    metadata: { id: 'nina', name: 'Nina', description: 'Bright and crisp, American', version: 1 },
    engine: 'festival',
    getEngineArguments: (durationStretch) => [
      '-eval',
      '(voice_cmu_us_slt_arctic_hts)',
      '-eval',
      `(set! hts_engine_params (cons (list "-r" ${1 / durationStretch}) hts_engine_params))`,
    ],
    durationStretch: { callout: 0.75, sentence: 0.87 },
    effects: 'speed 0.94 rate 24k highpass 140 bass -8 350 equalizer 2500 0.6q +13',
  },
  {
    metadata: {
      id: 'fraser',
      name: 'Fraser',
      description: 'Brisk and lively, Scottish',
      version: 1,
    },
    engine: 'flite',
    getEngineArguments: (durationStretch) =>
      `-voice awb --setf duration_stretch=${durationStretch} --setf int_f0_target_mean=140 --setf int_f0_target_stddev=20`.split(
        ' ',
      ),
    durationStretch: { callout: 0.85, sentence: 0.95 },
    effects: 'rate 24k highpass 120 bass -11 350 equalizer 1600 0.6q +8 treble +10 5000',
  },
];
