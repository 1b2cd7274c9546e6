export { useAnnouncement } from './use-announcement';
export { useDoubleTapGuard } from './use-double-tap-guard';
export { useFooterInset } from './use-footer-inset';
export { useForegroundEffect } from './use-foreground-effect';
export { useIsLargeText } from './use-is-large-text';
export { useOpenLink } from './use-open-link';
export { type PromptCallbacks, usePromptSheet } from './use-prompt-sheet';
