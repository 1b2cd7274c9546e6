/** Usage: npm run icons:build */
import { mkdirSync, writeFileSync } from 'node:fs';

import { COLORS_BY_SCHEME } from '@core/theme/colors';
import { Resvg } from '@resvg/resvg-js';
import { getFigurePalette } from '@shared/figure/figure-layers';
import { getPose } from '@shared/figure/pose';

import { type FigureSvgOptions, formatFigureSvg, RENDER_OPTIONS } from './figure-svg';

const OUTPUT_DIRECTORY = 'assets/images';
/** Android can crop an adaptive icon to a circle that is 61% of its width. */
const ADAPTIVE_ICON_SCALE = 0.47;

interface ImageOptions extends Omit<FigureSvgOptions, 'pose'> {
  sizePx: number;
  /** Transparent by default. */
  background?: string;
}

const { dark, light } = COLORS_BY_SCHEME;
const pose = getPose('rear_high_kick');
const darkPalette = getFigurePalette(dark, 'default');
const lightPalette = getFigurePalette(light, 'default');
const iconPalette = { ...getFigurePalette(dark, 'onAccent'), active: { fill: dark.text } };
const silhouette = {
  isSilhouette: true,
  palette: getFigurePalette(
    { ...dark, text: 'white', accent: 'white', figureFar: 'silver', background: 'black' },
    'default',
  ),
};

const IMAGES: Record<string, ImageOptions> = {
  icon: { sizePx: 1024, figureScale: 0.72, palette: iconPalette, background: dark.accent },
  'icon-dark': { sizePx: 1024, figureScale: 0.72, palette: darkPalette },
  'adaptive-icon': { sizePx: 1024, figureScale: ADAPTIVE_ICON_SCALE, palette: iconPalette },
  'monochrome-icon': { sizePx: 1024, figureScale: ADAPTIVE_ICON_SCALE, ...silhouette },
  'notification-icon': { sizePx: 96, figureScale: 0.9, ...silhouette },
  'splash-light': { sizePx: 1024, figureScale: 0.68, palette: lightPalette },
  'splash-dark': { sizePx: 1024, figureScale: 0.68, palette: darkPalette },
  favicon: { sizePx: 48, figureScale: 0.84, palette: iconPalette, background: dark.accent },
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, { sizePx, background, ...svgOptions }] of Object.entries(IMAGES)) {
  const image = new Resvg(formatFigureSvg({ pose, ...svgOptions }), {
    ...RENDER_OPTIONS,
    background,
    fitTo: { mode: 'width', value: sizePx },
  }).render();
  const outputPath = `${OUTPUT_DIRECTORY}/${name}.png`;
  writeFileSync(outputPath, image.asPng());
  console.log(`${outputPath}: ${image.width} × ${image.height}`);
}
