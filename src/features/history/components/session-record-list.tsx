import { Text } from '@shared/components';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatLocalDate, type StoredSessionRecord } from '../domain';
import { LifetimeStats } from './lifetime-stats';
import { SessionRecordCard } from './session-record-card';
import { WorkTimeChart } from './work-time-chart';

function getMonth(record: StoredSessionRecord | undefined): string | undefined {
  return record?.localDate.slice(0, 'yyyy-MM'.length);
}

interface SessionRecordListProps {
  records: StoredSessionRecord[];
  onEndReached: () => void;
}

export function SessionRecordList({ records, onEndReached }: SessionRecordListProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <FlatList
      aria-label="Sessions"
      role="group"
      data={records}
      className="-mx-4"
      style={{ marginBottom: -insets.bottom }}
      contentContainerClassName="gap-3 px-4"
      ListFooterComponent={<View style={{ height: insets.bottom }} />}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <View className="gap-3">
          <LifetimeStats />
          <WorkTimeChart />
        </View>
      }
      renderItem={({ item: record, index }) => (
        <View className="gap-2">
          {getMonth(record) !== getMonth(records[index - 1]) && (
            <Text variant="label" role="heading" className="pt-2">
              {formatLocalDate(record.localDate, { month: 'long', year: 'numeric' })}
            </Text>
          )}
          <SessionRecordCard record={record} />
        </View>
      )}
    />
  );
}
