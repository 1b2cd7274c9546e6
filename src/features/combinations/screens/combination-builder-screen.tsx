import type { ScreenProps } from '@core/routes';
import type { ReactNode } from 'react';

import { CombinationBuilder } from '../components/builder/combination-builder';
import { CombinationLoader } from '../components/combination-loader';

export function CombinationBuilderScreen({ route }: ScreenProps<'CombinationBuilder'>): ReactNode {
  if (!route.params) return <CombinationBuilder />;

  return (
    <CombinationLoader combinationId={route.params.combinationId}>
      {(combination) => <CombinationBuilder original={combination} />}
    </CombinationLoader>
  );
}
