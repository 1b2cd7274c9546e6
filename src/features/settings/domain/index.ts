export {
  type CalloutStyle,
  DEFAULT_SETTINGS,
  DEFAULT_VOICE_ID,
  type ReminderSettings,
  type Settings,
  type Stance,
} from './settings';
