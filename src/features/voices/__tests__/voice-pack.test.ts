import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { createWavHeader, getClip, parseVoicePack } from '../domain';
import {
  BUNDLED_PACK,
  BUNDLED_PACK_BYTES,
  createSilentWav,
  createTestVoice,
} from './voice-fixtures';

function parsePackWithJab(wav: Uint8Array) {
  return parseVoicePack(createTestVoice({ replacedEntries: { 'strike_jab.wav': wav } }).bytes);
}

it('writes the header that sox writes for 10 ms of 24 kHz mono 16-bit audio', () => {
  expect(Buffer.from(createWavHeader(480)).toString('hex')).toBe(
    '524946460402000057415645666d74201000000001000100c05d000080bb00000200100064617461e0010000',
  );
});

it('derives a clip duration from its sample count', () => {
  expect(getClip(parsePackWithJab(createSilentWav(250)), 'strike_jab').durationMs).toBe(250);
});

it('returns every clip as a view into the pack bytes', () => {
  const clips = [...BUNDLED_PACK.clips.values()];

  expect(clips.every(({ pcm }) => pcm.buffer === BUNDLED_PACK_BYTES.buffer)).toBe(true);
});

it('rejects a pack that lacks a clip of its manifest', () => {
  const { bytes } = createTestVoice({ omittedEntry: 'strike_jab.wav' });

  expect(() => parseVoicePack(bytes)).toThrow('no entry "strike_jab.wav"');
});

it('rejects a pack that lacks a required clip', () => {
  const { bytes } = createTestVoice({ omittedEntry: 'strike_teep.wav' });

  expect(() => parseVoicePack(bytes, ['strike_teep'])).toThrow('no entry "strike_teep.wav"');
});

it('rejects a manifest without metadata', () => {
  const { bytes } = createTestVoice({
    replacedEntries: { 'manifest.json': strToU8('{"clips":{}}') },
  });

  expect(() => parseVoicePack(bytes)).toThrow('Required');
});

it('rejects a clip at another sample rate', () => {
  const wav = createSilentWav(10);
  new DataView(wav.buffer).setUint32(24, 44_100, true);

  expect(() => parsePackWithJab(wav)).toThrow('Clip "strike_jab"');
});

it.each([0, 10.5])('rejects a clip of %d ms', (durationMs) => {
  expect(() => parsePackWithJab(createSilentWav(durationMs))).toThrow('Clip "strike_jab"');
});

it('rejects compressed entries', () => {
  const compressedBytes = zipSync(unzipSync(createTestVoice().bytes), { level: 6 });

  expect(() => parseVoicePack(compressedBytes)).toThrow('unknown compression type');
});

it('rejects a pack that is truncated inside its clips', () => {
  const clipSectionLength = Math.floor(BUNDLED_PACK_BYTES.length * 0.99);

  fc.assert(
    fc.property(fc.nat(clipSectionLength), (length) => {
      expect(() => parseVoicePack(BUNDLED_PACK_BYTES.subarray(0, length))).toThrow();
    }),
  );
});
