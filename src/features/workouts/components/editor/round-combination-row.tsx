import { FinishStudyLink } from '@features/combinations';
import type { Combination } from '@features/combinations/domain';
import { StrikeChips } from '@features/strikes';
import { Icon, IconButton, Text } from '@shared/components';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface RoundCombinationRowProps {
  combination: Combination;
  /** The screen reader's alternative to dragging. */
  onMove: (offset: -1 | 1) => void;
  onRemove: () => void;
}

export function RoundCombinationRow({
  combination,
  onMove,
  onRemove,
}: RoundCombinationRowProps): ReactNode {
  const { name, strikes, finishId } = combination;

  return (
    <View className="flex-row items-start border-t border-border bg-card pr-1">
      <Sortable.Handle>
        <View
          accessible
          role="button"
          aria-label={`Reorder ${name}`}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
          className="h-20 w-11 items-center pt-3"
        >
          <Icon icon={GripVertical} color="textSecondary" />
        </View>
      </Sortable.Handle>
      <View className={`flex-1 ${finishId ? '' : 'pb-3'}`}>
        <View className="flex-row items-center">
          <Text variant="strong" className="flex-1 py-2">
            {name}
          </Text>
          <IconButton
            icon={X}
            label={`Remove ${name}`}
            color="textSecondary"
            backgroundColor="card"
            onPress={onRemove}
          />
        </View>
        <StrikeChips strikeCodes={strikes} />
        {finishId && <FinishStudyLink finishId={finishId} />}
      </View>
    </View>
  );
}
