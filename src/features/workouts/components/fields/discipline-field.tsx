import { type Discipline, DISCIPLINE_LABELS, DISCIPLINES } from '@core/training';
import { DisciplineFigure } from '@features/strikes';
import { PressableCard, Text } from '@shared/components';
import { useIsLargeText } from '@shared/hooks';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface DisciplineFieldProps {
  discipline: Discipline;
  onChange: (discipline: Discipline) => void;
}

export function DisciplineField({ discipline, onChange }: DisciplineFieldProps): ReactNode {
  const basisClass = useIsLargeText() ? 'basis-2/5' : 'basis-1/5';

  return (
    <View
      role="radiogroup"
      aria-label="Discipline"
      className="flex-row flex-wrap gap-2 max-[359px]:gap-1"
    >
      {DISCIPLINES.map((option) => (
        <PressableCard
          key={option}
          role="radio"
          aria-checked={option === discipline}
          className={`grow ${basisClass} items-center gap-0 rounded-[20px] ${option === discipline ? 'border-2 border-accent p-0' : 'p-px'}`}
          onPress={() => onChange(option)}
        >
          <View className="pt-2">
            <DisciplineFigure discipline={option} size={58} backgroundColor="card" />
          </View>
          <Text
            variant="chip"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="pb-2 text-[12px] max-[359px]:text-[11px]"
          >
            {DISCIPLINE_LABELS[option]}
          </Text>
        </PressableCard>
      ))}
    </View>
  );
}
