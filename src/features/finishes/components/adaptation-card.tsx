import { LEVEL_LABELS } from '@core/training';
import type { Combination } from '@features/combinations/domain';
import { CombinationPreview } from '@features/playback';
import { Text } from '@shared/components';
import { joinMetadata } from '@shared/format';
import type { ReactNode } from 'react';

export function AdaptationCard({ adaptation }: { adaptation: Combination }): ReactNode {
  return (
    <CombinationPreview
      label={joinMetadata('Train it', LEVEL_LABELS[adaptation.level])}
      strikeCodes={adaptation.strikes}
      discipline={adaptation.discipline}
    >
      <Text variant="secondary">{adaptation.coachingNote}</Text>
    </CombinationPreview>
  );
}
