import { StrikeChip } from '@features/strikes';
import { getStrike } from '@features/strikes/domain';
import { Card, InlineAlert, Text } from '@shared/components';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { type SequenceItem, STRIKE_COUNT_RANGE } from '../../domain';
import type { SequenceEditor } from '../../hooks/use-sequence-editor';
import { SequenceToolbar } from './sequence-toolbar';

const CHIP_ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
const EMPTY_CHIP_CLASS =
  'h-[30px] w-16 rounded-[10px] border border-dashed border-text-secondary/50';

interface SequenceCardProps {
  editor: SequenceEditor;
  highlightedItem: SequenceItem | undefined;
  error: string | undefined;
}

export function SequenceCard({ editor, highlightedItem, error }: SequenceCardProps): ReactNode {
  const { sequence, selectedItem, selectItem, setSequence } = editor;
  const isEmpty = sequence.length === 0;
  const hint = isEmpty ? `Pick ${STRIKE_COUNT_RANGE} strikes below.` : 'Hold a strike to move it.';

  function renderChip(item: SequenceItem, itemIndex: number): ReactNode {
    const { label, number } = getStrike(item.code);
    return (
      <Sortable.Touchable
        key={item.key}
        accessible
        role="radio"
        aria-label={`Strike ${itemIndex + 1}: ${label}`}
        aria-checked={item === selectedItem}
        accessibilityActions={CHIP_ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => selectItem(item)}
        onTouchesDown={() => selectItem(item)}
      >
        <View className="min-h-11 justify-center">
          <StrikeChip
            label={label}
            number={number}
            isActive={item === highlightedItem}
            numberOfLines={1}
          />
        </View>
      </Sortable.Touchable>
    );
  }

  return (
    <Card className={`gap-1 pt-1 ${error ? 'border-error' : ''}`}>
      <View className="-mb-2 min-h-11 flex-row items-center justify-between">
        <Text variant="label" role="heading">
          Sequence
        </Text>
        <SequenceToolbar editor={editor} />
      </View>
      {isEmpty ? (
        <View className="h-11 flex-row items-center gap-1.5">
          <View className={EMPTY_CHIP_CLASS} />
          <View className={EMPTY_CHIP_CLASS} />
        </View>
      ) : (
        <Sortable.Flex
          columnGap={6}
          activeItemShadowOpacity={0}
          onDragEnd={({ order }) => setSequence(order(sequence))}
        >
          {sequence.map(renderChip)}
        </Sortable.Flex>
      )}
      {error ? <InlineAlert message={error} /> : <Text variant="secondary">{hint}</Text>}
    </Card>
  );
}
