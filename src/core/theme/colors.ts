const DARK_COLORS = {
  background: '#121110',
  card: '#1D1B19',
  controlBackground: '#292623',
  border: '#36322D',
  text: '#F6F1E8',
  textSecondary: '#B3AA9C',
  accent: '#FF5A36',
  onAccent: '#160805',
  phaseRest: '#52D6C4',
  phaseReady: '#FFC247',
  error: '#FF8A93',
  /** Far limbs of the figure. Its contrast is too low for text. */
  figureFar: '#8A8275',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type ThemeColors = Record<ColorToken, string>;

const LIGHT_COLORS: ThemeColors = {
  background: '#FAF7F2',
  card: '#FFFFFF',
  controlBackground: '#F0EBE2',
  border: '#E2DBCF',
  text: '#1A1714',
  textSecondary: '#675F53',
  accent: '#C42F0E',
  onAccent: '#FFFFFF',
  phaseRest: '#086B60',
  phaseReady: '#855700',
  error: '#B3203A',
  figureFar: '#A39A8B',
};

export const COLORS_BY_SCHEME = { dark: DARK_COLORS, light: LIGHT_COLORS };
