import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { renderPcm, runSox } from './sox';

const TARGET_LOUDNESS_LUFS = -19;
const MAX_PEAK_DBFS = -1.5;
const COMPRESSION_EFFECTS =
  'norm -1 compand 0.002,0.04 6:-70,-70,-52,-50,-38,-26,-20,-14,0,-8 -4 -90 0.004';
/** Leading silence would delay a callout relative to its chip highlight. */
const SILENCE_TRIM_EFFECTS =
  'norm -1 silence 1 0.002 -36d reverse silence 1 0.002 -45d fade t 0.008 reverse fade t 0.003';

export interface SpeechSource {
  filePath: string;
  /** sox effects to apply before mastering. */
  effects: string;
}

/** Loops the clip, because EBU R 128 measures 400 ms blocks and a callout can be shorter. */
function measureLoudnessLufs(filePath: string): number {
  const filter = 'ebur128=metadata=1,ametadata=print:key=lavfi.r128.I:file=-';
  const report = execFileSync(
    'ffmpeg',
    ['-v', 'error', '-stream_loop', '9', '-i', filePath, '-af', filter, '-f', 'null', '-'],
    { encoding: 'utf8' },
  );
  return Number(report.slice(report.lastIndexOf('=') + 1));
}

/** Compresses, trims and loudness-normalizes speech, and returns its samples. */
export function masterSpeech(source: SpeechSource, temporaryDirectory: string): Buffer {
  const processedPath = path.join(temporaryDirectory, 'processed.wav');
  runSox(
    [source.filePath, '-b', '32', processedPath],
    `${source.effects} ${COMPRESSION_EFFECTS} ${SILENCE_TRIM_EFFECTS} norm ${MAX_PEAK_DBFS}`,
  );
  const gainDb = Math.min(0, TARGET_LOUDNESS_LUFS - measureLoudnessLufs(processedPath));
  return renderPcm([processedPath], `gain ${gainDb.toFixed(2)}`);
}
