import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { SpokenClip } from './clip-script';
import type { SpeechSource } from './master-speech';
import type { SyntheticVoice } from './synthetic-voices';

/** Spellings that make the engines produce the correct phonemes. */
const RESPELLINGS: Record<string, string> = { lead: 'leed', nina: 'neena' };

function respellText(text: string): string {
  return text.replace(/[a-z]+/gi, (word) => RESPELLINGS[word.toLowerCase()] ?? word);
}

/** Returns a sox effect that removes the opening and closing pauses, which contain noise. */
function runFlite(text: string, engineArguments: string[], outputPath: string): string {
  const phoneReport = execFileSync(
    'flite',
    [...engineArguments, '-psdur', '-t', text, '-o', outputPath],
    { encoding: 'utf8' },
  );
  // The report lists "phone:endSec", and its first and last phones are the pauses.
  const endTimesSec = phoneReport
    .trim()
    .split(/\s+/)
    .map((phone) => phone.split(':')[1]);
  return `trim ${endTimesSec[0]} =${endTimesSec.at(-2)}`;
}

export function synthesizeSpeech(
  voice: SyntheticVoice,
  clip: SpokenClip,
  temporaryDirectory: string,
): SpeechSource {
  const filePath = path.join(temporaryDirectory, 'synthesized.wav');
  const text = respellText(clip.text);
  const engineArguments = voice.getEngineArguments(voice.durationStretch[clip.style]);
  // The attenuation leaves headroom for the equalizer.
  const effects = `gain -24 ${voice.effects}`;

  if (voice.engine === 'flite') {
    return { filePath, effects: `${runFlite(text, engineArguments, filePath)} ${effects}` };
  }
  execFileSync('text2wave', [...engineArguments, '-o', filePath], { input: text });
  return { filePath, effects };
}
