export { AUDIO_ERROR_NOTICES } from './audio-error-notices';
export { CombinationPreview } from './components/combination-preview';
export { createPlayback } from './create-playback';
export { useCombinationPreview } from './hooks/use-combination-preview';
export { useUncalledCounter } from './hooks/use-uncalled-counter';
export { deleteTrackFile } from './open-track';
