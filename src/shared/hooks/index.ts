export { useAnnouncement } from './use-announcement';
export { useForegroundEffect } from './use-foreground-effect';
export { type PromptCallbacks, usePromptSheet } from './use-prompt-sheet';
export { useOpenLink } from './use-open-link';
