import { STRIKES } from '@features/strikes/domain';
import {
  ANNOUNCEMENT_CLIP_IDS,
  ENCOURAGEMENT_LINES,
  getNumberClipId,
  getRoundClipId,
  SAMPLE_CLIP_ID,
} from '@features/voices/domain';

/** A callout is spoken fast to fit a strike's time slot; a sentence has time to be natural. */
export type SpeechStyle = 'callout' | 'sentence';

export interface SpokenClip {
  clipId: string;
  text: string;
  style: SpeechStyle;
}

const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen'.split(
    ' ',
  );
const NUMBERED_PUNCH_COUNT = 6;

const ANNOUNCEMENT_TEXTS = {
  [ANNOUNCEMENT_CLIP_IDS.getReady]: 'Get ready',
  [ANNOUNCEMENT_CLIP_IDS.rest]: 'Rest',
  [ANNOUNCEMENT_CLIP_IDS.finalRound]: 'Final round',
  [ANNOUNCEMENT_CLIP_IDS.workoutComplete]: 'Workout complete',
};

/** Returns the transcript of every spoken clip. */
export function listSpokenClips(trainerName: string): SpokenClip[] {
  const callouts = [
    ...STRIKES.map(({ clipId, label }) => ({ clipId, text: label })),
    ...NUMBER_WORDS.slice(0, NUMBERED_PUNCH_COUNT).map((text, index) => ({
      clipId: getNumberClipId(index + 1),
      text,
    })),
  ];
  const sentences = [
    ...NUMBER_WORDS.map((word, index) => ({
      clipId: getRoundClipId(index + 1),
      text: `Round ${word}`,
    })),
    ...Object.entries(ANNOUNCEMENT_TEXTS).map(([clipId, text]) => ({ clipId, text })),
    ...ENCOURAGEMENT_LINES.map(({ clipId, text }) => ({ clipId, text })),
    {
      clipId: SAMPLE_CLIP_ID,
      text: `This is ${trainerName}. Jab, cross, lead hook. Hands back to your chin.`,
    },
  ];
  return [
    ...callouts.map((clip): SpokenClip => ({ ...clip, style: 'callout' })),
    ...sentences.map((clip): SpokenClip => ({ ...clip, style: 'sentence' })),
  ];
}
