import { FinishStudyLink } from '@features/combinations';
import type { Combination } from '@features/combinations/domain';
import { StrikeChips } from '@features/strikes';
import { Card, FieldError, Text } from '@shared/components';
import { formatCount } from '@shared/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RoundHeader } from './round-header';

interface RoundCardProps {
  roundIndex: number;
  theme: string | null;
  combinations: readonly Combination[];
  /** Shown beside the heading. */
  accessory?: ReactNode;
}

/** A read-only round. */
export function RoundCard({
  roundIndex,
  theme,
  combinations,
  accessory,
}: RoundCardProps): ReactNode {
  return (
    <Card role="group" aria-label={`Round ${roundIndex + 1}`} className="gap-2">
      <RoundHeader
        roundIndex={roundIndex}
        subtitle={theme ?? formatCount(combinations.length, 'combination')}
      >
        {accessory}
      </RoundHeader>
      {combinations.length === 0 && <FieldError message="This round is empty" />}
      {combinations.map(({ name, strikes, finishId }, combinationIndex) => (
        <View key={combinationIndex} className="border-t border-border pt-2">
          <View className="flex-row items-center gap-2">
            <Text variant="strong" className="flex-1 pt-1">
              {name}
            </Text>
            {finishId && <FinishStudyLink finishId={finishId} />}
          </View>
          <StrikeChips strikeCodes={strikes} />
        </View>
      ))}
    </Card>
  );
}
