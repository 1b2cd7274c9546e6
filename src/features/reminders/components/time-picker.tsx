import { Card, Section, Wheel } from '@shared/components';
import { padTwoDigits } from '@shared/format';
import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatHour, type TimeOfDay } from '../domain';

const HOUR_OPTIONS = range(24).map((hour) => ({ value: hour, label: formatHour(hour) }));
const MINUTE_OPTIONS = range(0, 60, 5).map((minute) => ({
  value: minute,
  label: `:${padTwoDigits(minute)}`,
}));

interface TimePickerProps {
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
}

export function TimePicker({ time, onChange }: TimePickerProps): ReactNode {
  return (
    <Section label="Time">
      <Card className="flex-row py-1">
        <View className="flex-1">
          <Wheel
            label="Hour"
            options={HOUR_OPTIONS}
            value={time.hour}
            onChange={(hour) => onChange({ ...time, hour })}
          />
        </View>
        <View className="flex-1">
          <Wheel
            label="Minute"
            options={MINUTE_OPTIONS}
            value={time.minute}
            onChange={(minute) => onChange({ ...time, minute })}
          />
        </View>
      </Card>
    </Section>
  );
}
