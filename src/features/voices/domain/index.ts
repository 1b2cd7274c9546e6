export {
  ANNOUNCEMENT_CLIP_IDS,
  getNumberClipId,
  getRoundClipId,
  SAMPLE_CLIP_ID,
  SIGNAL_CLIP_IDS,
} from './clip-ids';
export { ENCOURAGEMENT_LINES } from './encouragement';
export { VOICE_CREDIT } from './voice-credit';
export {
  getClip,
  getClipFileName,
  MANIFEST_FILE_NAME,
  parseVoicePack,
  type VoiceManifest,
  type VoiceMetadata,
  voiceMetadataSchema,
  type VoicePack,
} from './voice-pack';
export { BYTES_PER_MS, createWavHeader, SAMPLE_RATE_HZ, WAV_HEADER_BYTES } from './wav';
