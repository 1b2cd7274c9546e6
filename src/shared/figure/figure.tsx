import { type ColorToken, useThemeColors } from '@core/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { getPose, type PoseName } from './pose';

export interface FigureProps {
  pose: PoseName;
  size: number;
  isMirrored?: boolean;
  /** The color behind the figure, which outlines the near arm. */
  backgroundColor?: ColorToken;
}

export function Figure({ pose: poseName, size, isMirrored = false }: FigureProps): ReactNode {
  const colors = useThemeColors();
  const pose = getPose(poseName);
  const limbs = [
    [pose.chest, pose.leadElbow, pose.leadHand],
    [pose.hip, pose.leadKnee, pose.leadAnkle],
    [pose.chest, pose.hip, pose.rearKnee, pose.rearAnkle],
    [pose.chest, pose.rearElbow, pose.rearHand],
  ];

  return (
    <View aria-hidden style={{ transform: [{ scaleX: isMirrored ? -1 : 1 }] }}>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Circle cx={pose.head[0]} cy={pose.head[1]} r={12.5} fill={colors.text} />
        {limbs.map((joints, limbIndex) => (
          <Polyline
            key={limbIndex}
            points={joints.join(' ')}
            fill="none"
            stroke={colors.text}
            strokeWidth={16}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
