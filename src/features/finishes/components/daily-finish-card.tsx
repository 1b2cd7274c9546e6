import { StrikeFigure } from '@features/strikes';
import { getFinishingStrike } from '@features/strikes/domain';
import { FittedTitle, Icon, PressableCard, Text } from '@shared/components';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatFinishMetadata } from '../domain';
import type { FinishCardProps } from './finish-card';

const FIGURE_WIDTH_RATIO = 0.37;
const MAX_FIGURE_SIZE = 180;

export function DailyFinishCard({ finish, onPress }: FinishCardProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();

  return (
    <PressableCard className="gap-0 border-accent bg-accent p-5 pr-3" onPress={onPress}>
      <Text variant="label" color="onAccent">
        Today’s study
      </Text>
      <View className="flex-row items-center">
        <View className="flex-1 gap-1.5 py-2">
          <FittedTitle title={finish.title} maxFontSize={36} color="onAccent" />
          <Text variant="strong" color="onAccent">
            {finish.matchup}
          </Text>
        </View>
        <StrikeFigure
          strikeCode={getFinishingStrike(finish.adaptation.strikes)}
          size={Math.min((width * FIGURE_WIDTH_RATIO) / fontScale, MAX_FIGURE_SIZE)}
          tone="onAccent"
          backgroundColor="accent"
        />
      </View>
      <View className="flex-row items-center gap-2 pr-2">
        <Text variant="chip" color="onAccent" className="flex-1">
          {formatFinishMetadata(finish)}
        </Text>
        <Icon icon={ArrowRight} color="onAccent" />
      </View>
    </PressableCard>
  );
}
