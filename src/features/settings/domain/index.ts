export {
  type CalloutStyle,
  DEFAULT_SETTINGS,
  DEFAULT_VOICE_ID,
  type GeneratorOptions,
  type ReminderSettings,
  type Settings,
  type Stance,
} from './settings';
