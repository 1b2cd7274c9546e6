import { Badge, PressableCard, Text } from '@shared/components';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Combination } from '../domain';
import { CombinationSummary } from './combination-summary';

function SelectionMark({ selectionNumber }: { selectionNumber: number }): ReactNode {
  if (selectionNumber === 0) {
    return <View className="h-7 w-7 rounded-full border-2 border-text-secondary" />;
  }
  return (
    <View
      aria-hidden
      className="min-h-7 min-w-7 items-center justify-center rounded-full bg-accent"
    >
      <Text variant="chip" color="onAccent">
        {selectionNumber}
      </Text>
    </View>
  );
}

interface CombinationPickerRowProps {
  combination: Combination;
  /** The 1-based position in the selection, or 0 when not selected. */
  selectionNumber: number;
  isAdded: boolean;
  onToggle: (combinationId: string) => void;
}

export const CombinationPickerRow = memo(function CombinationPickerRow({
  combination,
  selectionNumber,
  isAdded,
  onToggle,
}: CombinationPickerRowProps): ReactNode {
  const isSelected = selectionNumber > 0;
  const accessory = isAdded ? (
    <Badge label="Added" icon={Check} color="phaseRest" />
  ) : (
    <SelectionMark selectionNumber={selectionNumber} />
  );

  return (
    <PressableCard
      role="checkbox"
      aria-checked={isSelected || isAdded}
      disabled={isAdded}
      className={`p-3 ${isSelected ? 'border-accent' : ''}`}
      onPress={() => onToggle(combination.id)}
    >
      <CombinationSummary combination={combination} accessory={accessory} />
    </PressableCard>
  );
});
