import { existsSync } from 'node:fs';

import { COLORS_BY_SCHEME } from '@core/theme/colors';

import { expo as appConfig } from '../../../app.json';

const { dark, light } = COLORS_BY_SCHEME;

it('refers only to images that exist', () => {
  const imagePaths = JSON.stringify(appConfig).match(/[^"]+\.png/g)!;

  expect(imagePaths.filter((path) => !existsSync(path))).toEqual([]);
});

// The images outline the near arm in the background color, so the two colors must agree.
it('puts the adaptive icon on the accent color', () => {
  expect(appConfig.android.adaptiveIcon.backgroundColor).toBe(dark.accent);
});

it('puts the splash screen on the background color of each theme', () => {
  expect(appConfig.plugins).toContainEqual([
    'expo-splash-screen',
    expect.objectContaining({
      backgroundColor: light.background,
      dark: expect.objectContaining({ backgroundColor: dark.background }),
    }),
  ]);
});
