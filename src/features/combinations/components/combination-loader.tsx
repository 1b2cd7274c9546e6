import { useAppNavigation } from '@core/routes';
import { Button, EmptyState, QueryView, StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

import type { Combination } from '../domain';
import { useCombinations } from '../hooks/use-combinations';

interface CombinationLoaderProps {
  combinationId: string;
  children: (combination: Combination) => ReactNode;
}

/** Renders the loading, error and missing states of a screen about one combination. */
export function CombinationLoader({ combinationId, children }: CombinationLoaderProps): ReactNode {
  const navigation = useAppNavigation();
  const combinationsQuery = useCombinations();
  const combination = combinationsQuery.data?.find(({ id }) => id === combinationId);
  if (combination) return children(combination);

  return (
    <StackScreen>
      <QueryView query={combinationsQuery}>
        {() => (
          <EmptyState
            pose="step_back"
            title="No longer here"
            message="This combination has been removed from your Library."
          >
            <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
      </QueryView>
    </StackScreen>
  );
}
