import { type Discipline, MOVEMENT_LABELS } from '@core/training';
import { DisciplineFilter, MultiPillGroup, Pill, Text } from '@shared/components';
import { formatCount } from '@shared/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getDisciplineMovements, type SearchCriteria } from '../domain';

interface SearchFiltersProps {
  disciplines: readonly Discipline[];
  criteria: SearchCriteria;
  resultCount: number;
  onChange: (changes: Partial<SearchCriteria>) => void;
}

export function SearchFilters({
  disciplines,
  criteria,
  resultCount,
  onChange,
}: SearchFiltersProps): ReactNode {
  return (
    <View className="-mb-1 gap-0.5">
      {disciplines.length > 1 && (
        <DisciplineFilter
          disciplines={disciplines}
          value={criteria.discipline}
          onChange={(discipline) => onChange({ discipline })}
        />
      )}
      <MultiPillGroup
        label="Movement"
        isScrollable
        options={getDisciplineMovements(disciplines)}
        optionLabels={MOVEMENT_LABELS}
        values={criteria.movements}
        onChange={(movements) => onChange({ movements })}
      />
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" aria-live="polite" className="shrink">
          {formatCount(resultCount, 'combination')}
        </Text>
        <Pill
          role="checkbox"
          label="Mine"
          isSelected={criteria.isUserOnly}
          onPress={() => onChange({ isUserOnly: !criteria.isUserOnly })}
        />
      </View>
    </View>
  );
}
