import type { ScreenProps } from '@core/routes';
import { DISCIPLINE_LABELS } from '@core/training';
import { Button, ListRow, QueryView, RowGroup, StackScreen, Text } from '@shared/components';
import { formatDuration } from '@shared/format';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { SessionReport } from '../components/session-report';
import { StatusBadge } from '../components/status-badge';
import { formatLocalDate } from '../domain';
import { useSessionRecord } from '../hooks/use-history';

export function HistoryDetailScreen({
  navigation,
  route,
}: ScreenProps<'HistoryDetail'>): ReactNode {
  const recordQuery = useSessionRecord(route.params.sessionId);
  const record = recordQuery.data;

  if (!record) {
    return (
      <StackScreen>
        <QueryView query={recordQuery}>{() => null}</QueryView>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={record.workoutName}
      subtitle={formatLocalDate(record.localDate, {
        weekday: 'long',
        day: 'numeric',
        month: 'long',
        year: 'numeric',
      })}
      accessory={<StatusBadge status={record.status} />}
      footer={
        <Button
          label="Do it again"
          icon={RotateCw}
          onPress={() => navigation.navigate('PreSession', { workoutId: record.workoutId })}
        />
      }
    >
      <SessionReport record={record} />
      <RowGroup>
        <ListRow
          title="Discipline"
          accessory={<Text color="textSecondary">{DISCIPLINE_LABELS[record.discipline]}</Text>}
        />
        <ListRow
          title="Time with rests"
          accessory={<Text color="textSecondary">{formatDuration(record.durationSec)}</Text>}
        />
      </RowGroup>
    </StackScreen>
  );
}
