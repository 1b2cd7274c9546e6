import { readdirSync, readFileSync } from 'node:fs';

import { DISCIPLINES } from '@core/training';
import {
  ANNOUNCEMENT_CLIP_IDS,
  BYTES_PER_MS,
  ENCOURAGEMENT_LINES,
  getClip,
  MANIFEST_FILE_NAME,
  parseVoicePack,
  SIGNAL_CLIP_IDS,
} from '@features/voices/domain';
import { strFromU8, unzipSync } from 'fflate';
import inRange from 'lodash/inRange';

import { listSpokenClips } from '../clip-script';

const PACK_PATHS = [
  'assets/voices/default.zip',
  ...readdirSync('server/voices/packs').map((fileName) => `server/voices/packs/${fileName}`),
];

function getPeakDbfs(pcm: Uint8Array) {
  const samples = new Int16Array(pcm.slice().buffer).sort();
  return 20 * Math.log10(Math.max(-samples[0]!, samples.at(-1)!) / 2 ** 15);
}

it('has at least 24 lines of encouragement', () => {
  expect(new Set(ENCOURAGEMENT_LINES.map(({ clipId }) => clipId)).size).toBeGreaterThanOrEqual(24);
});

describe.each(PACK_PATHS)('%s', (packPath) => {
  const bytes = new Uint8Array(readFileSync(packPath));
  const pack = parseVoicePack(bytes);
  const getDurationMs = (clipId: string) => getClip(pack, clipId).durationMs;
  const filterClipIds = (predicate: (pcm: Uint8Array) => boolean) =>
    [...pack.clips].filter(([, { pcm }]) => predicate(pcm)).map(([clipId]) => clipId);

  it('was built from the current strikes and lines', () => {
    const manifest = JSON.parse(strFromU8(unzipSync(bytes)[MANIFEST_FILE_NAME]!));

    expect(Object.entries(manifest.clips as object)).toEqual([
      ...listSpokenClips(pack.name).map(({ clipId, text }) => [clipId, text]),
      ...Object.values(SIGNAL_CLIP_IDS).map((clipId) => [clipId, '']),
    ]);
  });

  it('has sound in the first 10 ms of every clip', () => {
    expect(filterClipIds((pcm) => getPeakDbfs(pcm.subarray(0, 10 * BYTES_PER_MS)) < -48)).toEqual(
      [],
    );
  });

  it('has a peak between -12 and -1 dBFS in every clip', () => {
    expect(filterClipIds((pcm) => !inRange(getPeakDbfs(pcm), -12, -1))).toEqual([]);
  });

  it('has an opening bell of at most 2.5 s', () => {
    expect(getDurationMs(SIGNAL_CLIP_IDS.bellSingle)).toBeLessThanOrEqual(2500);
  });

  it('fits the last bell, a 150 ms gap and the closing line in the 4.5 s tail of a track', () => {
    const closingMs =
      getDurationMs(SIGNAL_CLIP_IDS.bellTriple) +
      150 +
      getDurationMs(ANNOUNCEMENT_CLIP_IDS.workoutComplete);

    expect(closingMs).toBeLessThanOrEqual(4500);
  });

  it.each(DISCIPLINES)('has three %s lines that are short enough for fast rounds', (discipline) => {
    const shortLines = ENCOURAGEMENT_LINES.filter(
      ({ clipId, disciplines }) => disciplines.includes(discipline) && getDurationMs(clipId) < 650,
    );

    expect(shortLines.length).toBeGreaterThanOrEqual(3);
  });
});
