import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getClipFileName, type VoiceMetadata } from '@features/voices/domain';

import { listSpokenClips, type SpokenClip } from './clip-script';
import { createPack } from './create-pack';
import { masterSpeech, type SpeechSource } from './master-speech';
import { renderSignals } from './render-signals';
import { synthesizeSpeech } from './synthesize-speech';
import type { SyntheticVoice } from './synthetic-voices';

const RECORDING_EFFECTS = 'gain -6 channels 1 rate 24k highpass 80';

function buildPack(
  metadata: VoiceMetadata,
  getSpeechSource: (clip: SpokenClip, temporaryDirectory: string) => SpeechSource,
): Uint8Array {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'roundcall-voice-'));
  try {
    const spokenClips = listSpokenClips(metadata.name).map((clip) => ({
      ...clip,
      pcm: masterSpeech(getSpeechSource(clip, temporaryDirectory), temporaryDirectory),
    }));
    const signals = Object.entries(renderSignals(temporaryDirectory)).map(([clipId, pcm]) => ({
      clipId,
      text: '',
      pcm,
    }));
    return createPack(metadata, [...spokenClips, ...signals]);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

export function buildSyntheticPack(voice: SyntheticVoice): Uint8Array {
  return buildPack(voice.metadata, (clip, temporaryDirectory) =>
    synthesizeSpeech(voice, clip, temporaryDirectory),
  );
}

/** `recordingsDirectory` holds `<clipId>.wav` for every spoken clip, in any PCM format. */
export function buildRecordedPack(
  metadata: VoiceMetadata,
  recordingsDirectory: string,
): Uint8Array {
  const getRecordingPath = ({ clipId }: SpokenClip): string =>
    path.resolve(recordingsDirectory, getClipFileName(clipId));

  const missingLines = listSpokenClips(metadata.name)
    .filter((clip) => !existsSync(getRecordingPath(clip)))
    .map(({ clipId, text }) => `${getClipFileName(clipId)}\t${text}`);
  if (missingLines.length > 0) {
    throw new Error(`${recordingsDirectory} lacks these recordings:\n${missingLines.join('\n')}`);
  }
  return buildPack(metadata, (clip) => ({
    filePath: getRecordingPath(clip),
    effects: RECORDING_EFFECTS,
  }));
}
