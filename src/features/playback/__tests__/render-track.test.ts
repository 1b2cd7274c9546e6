import { BYTES_PER_MS, getClip, WAV_HEADER_BYTES } from '@features/voices/domain';
import { buildTestTimeline, defaultVoicePack } from '@tests/timeline-factories';

import { getTrackByteCount, renderTrack } from '../domain';

const timeline = buildTestTimeline({
  roundCount: 5,
  workSec: 180,
  tempo: 1.3,
  encouragement: true,
});

const getByteOffset = (timeMs: number) => WAV_HEADER_BYTES + timeMs * BYTES_PER_MS;

async function renderTrackBytes() {
  const chunks: Uint8Array[] = [];
  await renderTrack(timeline, defaultVoicePack, { append: (bytes) => chunks.push(bytes) });
  return Buffer.concat(chunks);
}

it('starts every bell and callout at the exact sample of its timeline time', async () => {
  const track = await renderTrackBytes();

  const misplacedCues = timeline.cues.filter(({ clipId, startMs, endMs }) => {
    const samples = track.subarray(getByteOffset(startMs), getByteOffset(endMs));
    return !samples.equals(getClip(defaultVoicePack, clipId).pcm);
  });

  expect(misplacedCues).toEqual([]);
});

it('writes only silence between cues', async () => {
  const track = await renderTrackBytes();

  track.fill(0, 0, WAV_HEADER_BYTES);
  for (const { startMs, endMs } of timeline.cues) {
    track.fill(0, getByteOffset(startMs), getByteOffset(endMs));
  }

  expect(track.equals(Buffer.alloc(track.length))).toBe(true);
});

it('writes as many bytes as its header declares and the storage check expects', async () => {
  const track = await renderTrackBytes();

  expect(track.readUInt32LE(40)).toBe(track.length - WAV_HEADER_BYTES);
  expect(getTrackByteCount(timeline)).toBe(track.length);
});

it('yields the thread between rounds', async () => {
  const yieldThread = jest.fn(() => Promise.resolve());

  await renderTrack(timeline, defaultVoicePack, { append: jest.fn(), yieldThread });

  expect(yieldThread).toHaveBeenCalledTimes(4);
});
