export { useAnnouncement } from './use-announcement';
export { useForegroundEffect } from './use-foreground-effect';
