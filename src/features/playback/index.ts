export { AUDIO_ERROR_NOTICES } from './audio-error-notices';
export { CombinationPreview } from './components/combination-preview';
export { createPlayback } from './create-playback';
export { useCalledCombinationCounter } from './hooks/use-called-combination-counter';
export { useCombinationPreview } from './hooks/use-combination-preview';
export { deleteTrackFile } from './open-track';
