import type { QueryState } from '@core/query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { SkeletonList } from './skeleton';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of a query on local data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <SkeletonList />;

  return (
    <EmptyState
      pose="cover_up"
      title="That didn’t load"
      message="Roundcall couldn’t read your phone’s storage. Nothing is lost."
    >
      <Button
        label="Try again"
        icon={RotateCw}
        variant="secondary"
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}
