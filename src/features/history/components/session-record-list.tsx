import { Text } from '@shared/components';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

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
  return (
    <FlatList
      aria-label="Sessions"
      role="group"
      data={records}
      className="-mx-4"
      contentContainerClassName="gap-3 px-4 pb-4"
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
