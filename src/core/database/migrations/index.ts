import { CREATE_SETTINGS } from './001-settings';
import { CREATE_CONTENT } from './002-content';
import { CREATE_HISTORY } from './003-history';
import { CREATE_SESSION_CHECKPOINTS } from './004-session-checkpoints';
import { CREATE_ENTITLEMENTS } from './005-entitlements';
import { CREATE_VOICE_PACKS } from './006-voice-packs';

/** `user_version` is the number of applied entries. Append only; never edit a released entry. */
export const MIGRATIONS: readonly string[] = [
  CREATE_SETTINGS,
  CREATE_CONTENT,
  CREATE_HISTORY,
  CREATE_SESSION_CHECKPOINTS,
  CREATE_ENTITLEMENTS,
  CREATE_VOICE_PACKS,
];
