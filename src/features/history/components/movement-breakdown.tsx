import { MOVEMENT_LABELS, MOVEMENTS } from '@core/training';
import { Card, Text } from '@shared/components';
import orderBy from 'lodash/orderBy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SessionRecord } from '../domain';

export function MovementBreakdown({
  strikeCounts,
}: Pick<SessionRecord, 'strikeCounts'>): ReactNode {
  const allRows = MOVEMENTS.map((movement) => ({
    label: MOVEMENT_LABELS[movement],
    count: strikeCounts[movement] ?? 0,
  }));
  const rows = orderBy(allRows, 'count', 'desc').filter((row) => row.count > 0);
  const maxCount = rows[0]?.count;
  if (!maxCount) return null;

  return (
    <Card>
      <Text variant="label">What was called</Text>
      {rows.map(({ label, count }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count}`}
          className="flex-row items-center gap-3"
        >
          <Text className="min-w-[68px]">{label}</Text>
          <View className="flex-1">
            <View
              className="h-2.5 min-w-2.5 rounded-full bg-accent"
              style={{ width: `${(count / maxCount) * 100}%` }}
            />
          </View>
          <Text variant="strong" className="min-w-10 text-right">
            {count}
          </Text>
        </View>
      ))}
    </Card>
  );
}
