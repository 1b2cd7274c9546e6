import { DISCIPLINE_LABELS, LEVEL_LABELS } from '@core/training';
import { StrikeChips, StrikeThumbnail } from '@features/strikes';
import { getSignatureStrike } from '@features/strikes/domain';
import { Badge, Text } from '@shared/components';
import { joinMetadata } from '@shared/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Combination } from '../domain';
import { FinishBadge } from './finish-badge';

interface CombinationSummaryProps {
  combination: Combination;
  /** Shown beside the name, so that the chips keep the full width. */
  accessory?: ReactNode;
}

export function CombinationSummary({ combination, accessory }: CombinationSummaryProps): ReactNode {
  const { name, discipline, level, strikes, source, finishId } = combination;

  return (
    <View className="shrink grow flex-row gap-3">
      <StrikeThumbnail strikeCode={getSignatureStrike(strikes)} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-start gap-2">
          <View className="flex-1">
            <Text variant="strong">{name}</Text>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="secondary">
                {joinMetadata(DISCIPLINE_LABELS[discipline], LEVEL_LABELS[level])}
              </Text>
              {finishId !== null && <FinishBadge />}
              {source === 'user' && <Badge label="Mine" />}
            </View>
          </View>
          {accessory}
        </View>
        <StrikeChips strikeCodes={strikes} />
      </View>
    </View>
  );
}
