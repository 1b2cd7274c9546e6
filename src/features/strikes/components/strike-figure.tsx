import { useSettings } from '@features/settings';
import { Figure, type FigureProps } from '@shared/figure';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getStrike, type StrikeCode } from '../domain';

interface StrikeFigureProps extends Omit<FigureProps, 'pose' | 'isMirrored'> {
  /** `undefined` shows the guard. */
  strikeCode: StrikeCode | undefined;
}

/** The figure in the athlete's stance. */
export function StrikeFigure({ strikeCode, ...figureProps }: StrikeFigureProps): ReactNode {
  const { stance } = useSettings();
  const pose = strikeCode ? getStrike(strikeCode).pose : 'guard';

  return <Figure pose={pose} isMirrored={stance === 'southpaw'} {...figureProps} />;
}

export function StrikeThumbnail({ strikeCode }: Pick<StrikeFigureProps, 'strikeCode'>): ReactNode {
  return (
    <View className="h-16 w-16 items-center justify-center rounded-2xl bg-control-background">
      <StrikeFigure strikeCode={strikeCode} size={56} backgroundColor="controlBackground" />
    </View>
  );
}
