export type { ColorToken } from './colors';
export { FONT_FAMILIES } from './font-families';
export { loadFonts } from './load-fonts';
export { ThemeProvider, useThemeColors } from './theme-provider';
