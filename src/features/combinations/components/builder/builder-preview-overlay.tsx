import { AnimatedStrikeFigure } from '@features/strikes';
import { getStrike } from '@features/strikes/domain';
import { Text } from '@shared/components';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { SequenceItem } from '../../domain';

/** Covers the bottom of the palette during a preview, and throws the strike that is called. */
export function BuilderPreviewOverlay({ item }: { item: SequenceItem | undefined }): ReactNode {
  return (
    <View aria-hidden className="absolute inset-x-0 bottom-0">
      <Animated.View entering={FadeIn.duration(150)}>
        <View className="-mx-px items-center gap-1 rounded-t-[28px] border border-border bg-control-background py-3">
          <AnimatedStrikeFigure
            strikeCode={item?.code}
            animationKey={item?.key}
            size={184}
            backgroundColor="controlBackground"
          />
          <Text variant="heading">{item ? getStrike(item.code).label : 'Guard'}</Text>
        </View>
      </Animated.View>
    </View>
  );
}
