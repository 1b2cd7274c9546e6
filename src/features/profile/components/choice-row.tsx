import { ListRow, PillGroup } from '@shared/components';
import mapValues from 'lodash/mapValues';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ChoiceRowProps<Option extends string> {
  icon: LucideIcon;
  title: string;
  choices: Record<Option, { label: string; description: string }>;
  value: Option;
  onChange: (value: Option) => void;
}

export function ChoiceRow<Option extends string>({
  icon,
  title,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Option>): ReactNode {
  return (
    <>
      <ListRow icon={icon} title={title} subtitle={choices[value].description} />
      <View className="pb-2.5 pl-8">
        <PillGroup
          label={title}
          options={Object.keys(choices) as Option[]}
          optionLabels={mapValues(choices, (choice) => choice.label)}
          value={value}
          onChange={onChange}
        />
      </View>
    </>
  );
}
