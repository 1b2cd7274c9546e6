import { Card, Pressable, Section, WeekdayCircle } from '@shared/components';
import { WEEKDAY_NAMES } from '@shared/weekdays';
import xor from 'lodash/xor';
import { type ReactNode, useState } from 'react';

interface WeekdayPickerProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
  const [isRemovalRefused, setIsRemovalRefused] = useState(false);

  function toggleWeekday(weekday: number): void {
    const nextWeekdays = xor(weekdays, [weekday]);
    setIsRemovalRefused(nextWeekdays.length === 0);
    if (nextWeekdays.length > 0) onChange(nextWeekdays);
  }

  return (
    <Section
      label="Days"
      error={isRemovalRefused ? 'Keep at least one day, or turn reminders off' : undefined}
    >
      <Card className="flex-row gap-0 px-2 py-1">
        {WEEKDAY_NAMES.map((weekdayName, dayIndex) => (
          <Pressable
            key={weekdayName}
            role="checkbox"
            aria-label={weekdayName}
            aria-checked={weekdays.includes(dayIndex + 1)}
            className="flex-1 items-center px-0.5 py-3"
            onPress={() => toggleWeekday(dayIndex + 1)}
          >
            <WeekdayCircle weekdayName={weekdayName} isFilled={weekdays.includes(dayIndex + 1)} />
          </Pressable>
        ))}
      </Card>
    </Section>
  );
}
