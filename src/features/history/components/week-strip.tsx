import { Card, Icon, Text, WeekdayCircle } from '@shared/components';
import { WEEKDAY_NAMES } from '@shared/weekdays';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { countStreakWeeks, listWeekDates } from '../domain';
import { useTrainedDates, useWeeklyTotals } from '../hooks/use-history';
import { useToday } from '../hooks/use-today';

export function WeekStrip(): ReactNode {
  const today = useToday();
  const weekDates = listWeekDates(today);
  const { data: trainedDates = [] } = useTrainedDates(weekDates);
  const { data: weeks = [] } = useWeeklyTotals();
  const streakWeekCount = countStreakWeeks(weeks, today);

  return (
    <Card>
      <View className="min-h-[18px] flex-row flex-wrap items-center justify-between">
        <Text variant="label">This week</Text>
        {streakWeekCount > 0 && (
          <View className="flex-row items-center gap-1">
            <Icon icon={Flame} size={14} color="accent" />
            <Text variant="chip">{streakWeekCount}-week streak</Text>
          </View>
        )}
      </View>
      <View className="flex-row gap-1">
        {WEEKDAY_NAMES.map((weekdayName, dayIndex) => {
          const isTrained = trainedDates.some((date) => date === weekDates[dayIndex]);
          return (
            <View
              key={weekdayName}
              accessible
              role="img"
              aria-label={`${weekdayName}: ${isTrained ? 'trained' : 'no training'}`}
              className="flex-1 items-center"
            >
              <WeekdayCircle
                weekdayName={weekdayName}
                isFilled={isTrained}
                isToday={weekDates[dayIndex] === today}
              />
            </View>
          );
        })}
      </View>
    </Card>
  );
}
