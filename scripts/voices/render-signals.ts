import path from 'node:path';

import { SIGNAL_CLIP_IDS } from '@features/voices/domain';

import { renderPcm, runSox } from './sox';

type SinePartial = [frequencyHz: number, gainDb: number, decaySec: number];

/** Inharmonic, with detuned pairs that beat against each other. */
const BELL_PARTIALS: SinePartial[] = [
  [452, -17, 3],
  [1046, -3, 5],
  [1050.5, -11, 5],
  [1742, -12, 3],
  [2580, -3, 3.6],
  [2587, -10, 3.4],
  [3390, -13, 2],
  [4470, -7, 2],
  [4481, -13, 1.8],
  [5630, -15, 1.1],
  [6710, -13, 0.9],
  [9080, -18, 0.5],
];
const BELL_TRANSIENT = 'synth 0.08 whitenoise gain -6 sinc 1500-9000 fade l 0 0.08 0.08';
const CLAPPER_PARTIALS: SinePartial[] = [
  [480, -12, 0.14],
  [890, -4, 0.2],
  [1370, -3, 0.16],
  [2110, -5, 0.12],
  [3050, -9, 0.08],
  [4300, -14, 0.05],
];
const CLAPPER_TRANSIENT =
  'synth 0.12 whitenoise gain -6 highpass 600 lowpass 4500 norm -0.1 fade l 0 0.12 0.12';
/** Resampling comes first because it changes the peak. */
const OUTPUT_EFFECTS = 'rate 24k norm -1.5';

/** Writes one impact: exponentially decaying sine partials mixed with a noise transient. */
function writeImpact(partials: SinePartial[], transientEffects: string, outputPath: string): void {
  const layerEffects = partials.map(
    ([frequencyHz, gainDb, decaySec]) =>
      `synth ${decaySec} sine ${frequencyHz} gain ${gainDb} fade l 0 ${decaySec} ${decaySec}`,
  );
  const layerPaths = [...layerEffects, transientEffects].map((effects, layerIndex) => {
    const layerPath = `${outputPath}.${layerIndex}.wav`;
    runSox(['-r', '44100', '-n', '-b', '32', layerPath], effects);
    return layerPath;
  });
  runSox(['-m', ...layerPaths, outputPath], 'norm -6');
}

/** Returns the samples of the bells and the clapper by clip id. */
export function renderSignals(temporaryDirectory: string): Record<string, Buffer> {
  const bellPath = path.join(temporaryDirectory, 'bell.wav');
  const clapperPath = path.join(temporaryDirectory, 'clapper.wav');
  writeImpact(BELL_PARTIALS, BELL_TRANSIENT, bellPath);
  writeImpact(CLAPPER_PARTIALS, CLAPPER_TRANSIENT, clapperPath);

  return {
    [SIGNAL_CLIP_IDS.bellSingle]: renderPcm(
      [bellPath],
      `norm -1 compand 0.001,0.1 6:-70,-70,-18,-18,0,-11 0 0 0.002
       fade t 0.0005 2.5 0.5 ${OUTPUT_EFFECTS}`,
    ),
    [SIGNAL_CLIP_IDS.bellTriple]: renderPcm(
      [bellPath],
      `remix 1 1p-1 1 delay 0 0.28 0.56 remix - fade t 0.0005 3 0.5 ${OUTPUT_EFFECTS}`,
    ),
    [SIGNAL_CLIP_IDS.clapper]: renderPcm(
      [clapperPath],
      `norm -3 overdrive 14 0 pad 0 0.02 gain -6 repeat 2 pad 0 0.2 reverb 25 60 40 0 5 -6
       lowpass 9000 reverse fade t 0.1 reverse ${OUTPUT_EFFECTS}`,
    ),
  };
}
