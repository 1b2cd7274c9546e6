import type { ScreenProps } from '@core/routes';
import { Button, EmptyState, QueryView, StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

import { SessionRecordList } from '../components/session-record-list';
import { useSessionRecords } from '../hooks/use-history';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactNode {
  const recordsQuery = useSessionRecords();

  return (
    <StackScreen title="History" isScrollable={!recordsQuery.data?.length}>
      <QueryView query={recordsQuery}>
        {(records) =>
          records.length > 0 ? (
            <SessionRecordList
              records={records}
              onEndReached={() => void recordsQuery.fetchNextPage({ cancelRefetch: false })}
            />
          ) : (
            <EmptyState title="No sessions yet" message="Every round you finish is counted here.">
              <Button
                label="Find a workout"
                onPress={() => navigation.popTo('Tabs', { screen: 'Train' })}
              />
            </EmptyState>
          )
        }
      </QueryView>
    </StackScreen>
  );
}
