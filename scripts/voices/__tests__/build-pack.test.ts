import { BYTES_PER_MS, getClip, parseVoicePack } from '@features/voices/domain';

import { buildRecordedPack } from '../build-pack';
import { createPack } from '../create-pack';

const METADATA = { id: 'ada', name: 'Ada', description: 'Calm', version: 1 };

it('pads a clip with silence to a whole millisecond', () => {
  const pcm = new Uint8Array(BYTES_PER_MS + 2).fill(7);

  const pack = parseVoicePack(createPack(METADATA, [{ clipId: 'strike_jab', text: 'Jab', pcm }]));

  expect([...getClip(pack, 'strike_jab').pcm]).toEqual([
    ...pcm,
    ...new Uint8Array(BYTES_PER_MS - 2),
  ]);
});

it('lists the file name and text of a missing recording', () => {
  expect(() => buildRecordedPack(METADATA, __dirname)).toThrow('strike_lead_hook.wav\tLead hook');
});
