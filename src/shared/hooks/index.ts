export { useAnnouncement } from './use-announcement';
export { useDoubleTapGuard } from './use-double-tap-guard';
export { useForegroundEffect } from './use-foreground-effect';
export { useOpenLink } from './use-open-link';
export { type PromptCallbacks, usePromptSheet } from './use-prompt-sheet';
