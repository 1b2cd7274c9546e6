import { useSettings } from '@features/settings';
import { AnimatedFigure, type AnimatedFigureProps, Figure, type FigureProps } from '@shared/figure';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getStrike, type StrikeCode } from '../domain';

type PoseProps = Pick<FigureProps, 'pose' | 'isMirrored'>;

export interface StrikeFigureProps extends Omit<FigureProps, keyof PoseProps> {
  /** `undefined` shows the guard. */
  strikeCode: StrikeCode | undefined;
}

/** Returns the strike's pose in the athlete's stance. */
function usePoseProps(strikeCode: StrikeCode | undefined): PoseProps {
  const { stance } = useSettings();
  return {
    pose: strikeCode ? getStrike(strikeCode).pose : 'guard',
    isMirrored: stance === 'southpaw',
  };
}

export function StrikeFigure({ strikeCode, ...figureProps }: StrikeFigureProps): ReactNode {
  return <Figure {...usePoseProps(strikeCode)} {...figureProps} />;
}

export function AnimatedStrikeFigure({
  strikeCode,
  ...figureProps
}: StrikeFigureProps & Pick<AnimatedFigureProps, 'animationKey'>): ReactNode {
  return <AnimatedFigure {...usePoseProps(strikeCode)} {...figureProps} />;
}

export function StrikeThumbnail(props: Pick<StrikeFigureProps, 'strikeCode' | 'tone'>): ReactNode {
  return (
    <View className="h-16 w-16 items-center justify-center rounded-2xl bg-control-background">
      <StrikeFigure size={56} backgroundColor="controlBackground" {...props} />
    </View>
  );
}
