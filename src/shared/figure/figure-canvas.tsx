import { type ColorToken, useThemeColors } from '@core/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import {
  type FigureLayer,
  type FigureTone,
  getFigureLayers,
  getFigurePalette,
} from './figure-layers';
import { CANVAS_SIZE, getPose, type PoseName } from './pose';

export interface FigureProps {
  pose: PoseName;
  size: number;
  tone?: FigureTone;
  isMirrored?: boolean;
  /** The color behind the figure, which outlines the near arm. */
  backgroundColor?: ColorToken;
}

interface FigureCanvasProps extends FigureProps {
  renderLayer: (layer: FigureLayer, layerIndex: number) => ReactNode;
}

export function FigureCanvas({
  pose,
  size,
  tone = 'default',
  isMirrored = false,
  backgroundColor,
  renderLayer,
}: FigureCanvasProps): ReactNode {
  const palette = getFigurePalette(useThemeColors(), tone, backgroundColor);

  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        opacity: tone === 'muted' ? 0.5 : 1,
        transform: [{ scaleX: isMirrored ? -1 : 1 }],
      }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
        {getFigureLayers(getPose(pose), palette).map(renderLayer)}
      </Svg>
    </View>
  );
}
