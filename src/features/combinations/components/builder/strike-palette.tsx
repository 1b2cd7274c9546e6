import { type Discipline, type Movement, MOVEMENT_LABELS } from '@core/training';
import { listDisciplineStrikes, type StrikeCode } from '@features/strikes/domain';
import { PillGroup } from '@shared/components';
import countBy from 'lodash/countBy';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { getDisciplineMovements } from '../../domain';
import { StrikePaletteTile } from './strike-palette-tile';

interface StrikePaletteProps {
  discipline: Discipline;
  selectedCodes: readonly StrikeCode[];
  onSelect: (code: StrikeCode) => void;
}

export function StrikePalette({
  discipline,
  selectedCodes,
  onSelect,
}: StrikePaletteProps): ReactNode {
  const [movementFilter, setMovementFilter] = useState<Movement | 'all'>('all');
  const selectionCountsByCode = countBy(selectedCodes);
  const strikes = listDisciplineStrikes(discipline).filter(
    ({ movement }) => movementFilter === 'all' || movement === movementFilter,
  );

  return (
    <View className="gap-1">
      <PillGroup<Movement | 'all'>
        label="Movement"
        isScrollable
        options={['all', ...getDisciplineMovements([discipline])]}
        optionLabels={{ all: 'All', ...MOVEMENT_LABELS }}
        value={movementFilter}
        onChange={setMovementFilter}
      />
      <View className="-mx-1 flex-row flex-wrap">
        {strikes.map((strike) => (
          <View key={strike.code} className="w-[33.33%] p-1">
            <StrikePaletteTile
              strike={strike}
              discipline={discipline}
              selectionCount={selectionCountsByCode[strike.code] ?? 0}
              onPress={() => onSelect(strike.code)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
