import { Resvg } from '@resvg/resvg-js';
import { type FigurePalette, getFigureLayers } from '@shared/figure/figure-layers';
import { getFigurePaths } from '@shared/figure/figure-paths';
import type { Pose } from '@shared/figure/pose';
import kebabCase from 'lodash/kebabCase';

export const RENDER_OPTIONS = { font: { loadSystemFonts: false } };

export interface FigureSvgOptions {
  pose: Pose;
  palette: FigurePalette;
  /** The longer side of the figure as a fraction of the image's side. */
  figureScale: number;
  /** Draws in white, with the palette's luminance as the alpha channel. */
  isSilhouette?: boolean;
}

function formatElement(tagName: string, attributes: object, content = ''): string {
  const formattedAttributes = Object.entries(attributes).map(
    ([name, value]) => `${kebabCase(name)}="${value}"`,
  );
  return `<${tagName} ${formattedAttributes.join(' ')}>${content}</${tagName}>`;
}

/** Returns a square SVG document with the figure in its center, without the ground shadow. */
export function formatFigureSvg({
  pose,
  palette,
  figureScale,
  isSilhouette,
}: FigureSvgOptions): string {
  const paths = getFigurePaths(pose);
  const figure = getFigureLayers(pose, palette)
    .filter(({ shape }) => shape !== 'shadow')
    .map(({ shape, paint }) => formatElement('path', { d: paths[shape], ...paint }))
    .join('');

  const namespace = 'xmlns="http://www.w3.org/2000/svg"';
  const bounds = new Resvg(`<svg ${namespace}>${figure}</svg>`, RENDER_OPTIONS).getBBox();
  if (!bounds) throw new Error('The figure SVG has no bounding box');

  const size = Math.max(bounds.width, bounds.height) / figureScale;
  const x = bounds.x + (bounds.width - size) / 2;
  const y = bounds.y + (bounds.height - size) / 2;
  const silhouette =
    formatElement('mask', { id: 'figure' }, figure) +
    formatElement('rect', { x, y, width: size, height: size, fill: 'white', mask: 'url(#figure)' });
  return `<svg ${namespace} viewBox="${x} ${y} ${size} ${size}">${isSilhouette ? silhouette : figure}</svg>`;
}
