import { parseVoicePack } from '../domain';
import { listVoiceOptions } from '../domain/voice-options';
import { BUNDLED_PACK, createTestVoice } from './voice-fixtures';

const { bytes, voice } = createTestVoice({ version: 2 });
const bundledVoice = { pack: BUNDLED_PACK };
const installedVoice = { pack: parseVoicePack(bytes), size: voice.size };

it('lists the bundled voice first and the others by name', () => {
  const catalog = [voice, { ...voice, id: 'ada', name: 'Ada' }];

  const options = listVoiceOptions([bundledVoice, installedVoice], catalog);

  expect(options.map(({ id }) => id)).toEqual(['default', 'ada', 'nina']);
});

it('offers a newer version of an installed voice', () => {
  const [option] = listVoiceOptions([installedVoice], [{ ...voice, version: 3 }]);

  expect(option!.download?.version).toBe(3);
});

it.each([1, 2])('does not offer version %d over installed version 2', (version) => {
  const [option] = listVoiceOptions([installedVoice], [{ ...voice, version }]);

  expect(option!.download).toBeUndefined();
});

it('keeps an installed voice that has left the catalog', () => {
  expect(listVoiceOptions([installedVoice], []).map(({ id }) => id)).toEqual(['nina']);
});

it('ignores a catalog entry with the id of the bundled voice', () => {
  const options = listVoiceOptions([bundledVoice], [{ ...voice, id: 'default' }]);

  expect(options.map(({ download }) => download)).toEqual([undefined]);
});
