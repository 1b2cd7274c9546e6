import { StatRow, StatTile } from '@shared/components';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import { countStreakWeeks } from '../domain';
import { useWeeklyTotals } from '../hooks/use-history';
import { useToday } from '../hooks/use-today';

export function LifetimeStats(): ReactNode {
  const today = useToday();
  const { data: weeks = [], isSuccess } = useWeeklyTotals();
  const formatTotal = (total: number): string => (isSuccess ? String(total) : '–');

  return (
    <StatRow>
      <StatTile label="Completed" value={formatTotal(sumBy(weeks, 'completedCount'))} />
      <StatTile label="Total rounds" value={formatTotal(sumBy(weeks, 'roundsFinished'))} />
      <StatTile label="Week streak" value={formatTotal(countStreakWeeks(weeks, today))} />
    </StatRow>
  );
}
