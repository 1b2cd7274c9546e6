import type { ColorToken } from '@core/theme';

import type { FigurePaths } from './figure-paths';
import type { BodyPart, Pose } from './pose';

/** `muted` shows no accent. `onAccent` is for an accent background. */
export type FigureTone = 'default' | 'muted' | 'onAccent';

/** SVG presentation attributes. */
interface Paint {
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
}

export type FigurePalette = Record<'near' | 'far' | 'active' | 'shadow' | 'outline', Paint>;

export interface FigureLayer {
  shape: keyof FigurePaths;
  paint: Paint;
}

/** The near arm covers the inner half of the stroke, which leaves a 2 pt outline. */
const OUTLINE_STROKE_WIDTH = 4;

function getOutlinePaint(color: string): Paint {
  return { fill: color, stroke: color, strokeWidth: OUTLINE_STROKE_WIDTH };
}

export function getFigurePalette(
  colors: Record<ColorToken, string>,
  tone: FigureTone,
  backgroundColor: ColorToken = 'background',
): FigurePalette {
  if (tone === 'onAccent') {
    return {
      near: { fill: colors.onAccent },
      far: { fill: colors.onAccent, fillOpacity: 0.5 },
      active: { fill: colors.onAccent },
      shadow: { fill: colors.onAccent, fillOpacity: 0.14 },
      outline: getOutlinePaint(colors.accent),
    };
  }
  return {
    near: { fill: colors.text },
    far: { fill: colors.figureFar },
    active: { fill: tone === 'muted' ? colors.text : colors.accent },
    shadow: { fill: colors.text, fillOpacity: 0.1 },
    outline: getOutlinePaint(colors[backgroundColor]),
  };
}

/** Returns the figure's shapes from back to front. */
export function getFigureLayers(pose: Pose, palette: FigurePalette): FigureLayer[] {
  function getBodyLayer(part: BodyPart, inactivePaint: Paint): FigureLayer {
    return { shape: part, paint: pose.activeParts.includes(part) ? palette.active : inactivePaint };
  }

  return [
    { shape: 'shadow', paint: palette.shadow },
    getBodyLayer('leadLeg', palette.far),
    getBodyLayer('leadArm', palette.far),
    getBodyLayer('torso', palette.near),
    getBodyLayer('rearLeg', palette.near),
    getBodyLayer('head', palette.near),
    { shape: 'rearArm', paint: palette.outline },
    getBodyLayer('rearArm', palette.near),
    { shape: 'arrow', paint: palette.active },
  ];
}
