import { LEVEL_LABELS } from '@core/training';
import type { Combination } from '@features/combinations/domain';
import { CombinationPreview } from '@features/playback';
import { StrikeSheet } from '@features/strikes';
import type { StrikeCode } from '@features/strikes/domain';
import { Text } from '@shared/components';
import { joinMetadata } from '@shared/format';
import { type ReactNode, useState } from 'react';

export function AdaptationCard({ adaptation }: { adaptation: Combination }): ReactNode {
  const [selectedStrikeCode, setSelectedStrikeCode] = useState<StrikeCode | null>(null);

  return (
    <>
      <CombinationPreview
        label={joinMetadata('Train it', LEVEL_LABELS[adaptation.level])}
        strikeCodes={adaptation.strikes}
        onPressStrike={setSelectedStrikeCode}
      >
        <Text variant="secondary">{adaptation.coachingNote}</Text>
      </CombinationPreview>
      <StrikeSheet strikeCode={selectedStrikeCode} onClose={() => setSelectedStrikeCode(null)} />
    </>
  );
}
