import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEFAULT_VOICE_ID } from '@features/settings/domain';
import { voiceMetadataSchema } from '@features/voices/domain';

import { buildRecordedPack, buildSyntheticPack } from './build-pack';
import { SYNTHETIC_VOICES } from './synthetic-voices';

const SYNTHETIC_VOICE_IDS = SYNTHETIC_VOICES.map((voice) => voice.metadata.id);

function writePack(voiceId: string, pack: Uint8Array): void {
  const outputDirectory = voiceId === DEFAULT_VOICE_ID ? 'assets/voices' : 'server/voices/packs';
  const outputPath = path.join(outputDirectory, `${voiceId}.zip`);
  writeFileSync(outputPath, pack);
  console.log(`Wrote ${outputPath} (${pack.length} bytes)`);
}

function writeSyntheticPack(voiceId: string): void {
  const voice = SYNTHETIC_VOICES.find(({ metadata }) => metadata.id === voiceId);
  if (!voice)
    throw new Error(`--voice "${voiceId}" is not one of ${SYNTHETIC_VOICE_IDS.join(', ')}`);
  writePack(voiceId, buildSyntheticPack(voice));
}

function writeRecordedPack(recordingsDirectory: string): void {
  const metadataJson = readFileSync(path.join(recordingsDirectory, 'voice.json'), 'utf8');
  const metadata = voiceMetadataSchema.parse(JSON.parse(metadataJson));
  writePack(metadata.id, buildRecordedPack(metadata, recordingsDirectory));
}

try {
  const { values: options } = parseArgs({
    options: { voice: { type: 'string', multiple: true }, recordings: { type: 'string' } },
  });
  if (options.recordings) writeRecordedPack(options.recordings);
  else (options.voice ?? SYNTHETIC_VOICE_IDS).forEach(writeSyntheticPack);
} catch (error) {
  console.error(String(error));
  console.error('Usage: npm run voices:build -- [--voice ID]... | --recordings DIRECTORY');
  process.exitCode = 1;
}
