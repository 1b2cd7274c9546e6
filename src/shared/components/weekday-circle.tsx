import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface WeekdayCircleProps {
  weekdayName: string;
  isFilled: boolean;
  isToday?: boolean;
}

export function WeekdayCircle({
  weekdayName,
  isFilled,
  isToday = false,
}: WeekdayCircleProps): ReactNode {
  const fillClass = isFilled ? 'bg-text' : 'bg-control-background';
  const borderClass = isToday && !isFilled ? 'border-2 border-accent' : '';

  return (
    <View
      className={`aspect-square w-full max-w-10 items-center justify-center rounded-full ${fillClass} ${borderClass}`}
    >
      <Text
        variant="strong"
        color={isFilled ? 'background' : 'textSecondary'}
        maxFontSizeMultiplier={1.3}
      >
        {weekdayName.charAt(0)}
      </Text>
    </View>
  );
}
