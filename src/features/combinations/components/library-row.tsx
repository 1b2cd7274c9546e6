import { useAppNavigation } from '@core/routes';
import { PressableCard } from '@shared/components';
import { memo, type ReactNode } from 'react';

import type { Combination } from '../domain';
import { CombinationSummary } from './combination-summary';

interface LibraryRowProps {
  combination: Combination;
}

export const LibraryRow = memo(function LibraryRow({ combination }: LibraryRowProps): ReactNode {
  const navigation = useAppNavigation();

  return (
    <PressableCard
      className="p-3"
      onPress={() => navigation.navigate('CombinationDetail', { combinationId: combination.id })}
    >
      <CombinationSummary combination={combination} />
    </PressableCard>
  );
});
