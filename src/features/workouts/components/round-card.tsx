import { FinishStudyLink } from '@features/combinations';
import type { Combination } from '@features/combinations/domain';
import { StrikeChips, StrikeSheet } from '@features/strikes';
import type { StrikeCode } from '@features/strikes/domain';
import { Card, InlineAlert, Text } from '@shared/components';
import { type ReactNode, useState } from 'react';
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
  const [openStrikeCode, setOpenStrikeCode] = useState<StrikeCode | null>(null);

  return (
    <Card role="group" aria-label={`Round ${roundIndex + 1}`} className="gap-2">
      <RoundHeader roundIndex={roundIndex} theme={theme} combinationCount={combinations.length}>
        {accessory}
      </RoundHeader>
      {combinations.length === 0 && <InlineAlert message="This round is empty" />}
      {combinations.map(({ name, strikes, finishId }, combinationIndex) => (
        <View key={combinationIndex} className="border-t border-border pt-2">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="strong" className="shrink grow pt-1">
              {name}
            </Text>
            {finishId && <FinishStudyLink finishId={finishId} />}
          </View>
          <StrikeChips strikeCodes={strikes} onPressStrike={setOpenStrikeCode} />
        </View>
      ))}
      <StrikeSheet
        strikeCode={openStrikeCode}
        discipline={combinations[0]?.discipline}
        onClose={() => setOpenStrikeCode(null)}
      />
    </Card>
  );
}
