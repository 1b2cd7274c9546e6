import { useAppNavigation } from '@core/routes';
import { PressableCard, Text } from '@shared/components';
import { formatDuration, joinMetadata } from '@shared/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatLocalDate, type StoredSessionRecord } from '../domain';
import { StatusBadge } from './status-badge';

export function SessionRecordCard({ record }: { record: StoredSessionRecord }): ReactNode {
  const navigation = useAppNavigation();

  return (
    <PressableCard
      className="flex-row items-center p-3"
      onPress={() => navigation.navigate('HistoryDetail', { sessionId: record.id })}
    >
      <View className="min-h-14 min-w-14 items-center justify-center rounded-2xl bg-control-background">
        <Text variant="heading">{formatLocalDate(record.localDate, { day: 'numeric' })}</Text>
        <Text variant="label">{formatLocalDate(record.localDate, { weekday: 'short' })}</Text>
      </View>
      <View className="flex-1 gap-1">
        <Text variant="strong">{record.workoutName}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="secondary">
            {joinMetadata(
              `${record.roundsFinished}/${record.roundsPlanned} rounds`,
              formatDuration(record.durationSec),
            )}
          </Text>
          <StatusBadge status={record.status} />
        </View>
      </View>
    </PressableCard>
  );
}
