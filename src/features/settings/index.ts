export { preloadSettings, useSettings, useUpdateSettings } from './hooks/use-settings';
export { getSettings, saveSettings } from './settings-repository';
