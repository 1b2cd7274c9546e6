const kebabCase = require('lodash/kebabCase');

const { COLORS_BY_SCHEME } = require('./src/core/theme/colors');
const { FONT_FAMILIES } = require('./src/core/theme/font-families');

const colorNames = Object.keys(COLORS_BY_SCHEME.dark).map(kebabCase);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}', './dev/panel/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        colorNames.map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
      ),
    },
    fontFamily: FONT_FAMILIES,
  },
};
