import type { Combination } from '@features/combinations/domain';
import { moveToIndex } from '@shared/move-to-index';
import { selectionAsync } from 'expo-haptics';
import without from 'lodash/without';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { RoundCombinationRow } from './round-combination-row';

export type ScrollViewRef = AnimatedRef<Animated.ScrollView>;

interface RoundCombinationListProps {
  combinations: Combination[];
  /** Scrolled when a row is dragged to its edge. */
  scrollViewRef: ScrollViewRef;
  onChange: (combinationIds: string[]) => void;
}

export function RoundCombinationList({
  combinations,
  scrollViewRef,
  onChange,
}: RoundCombinationListProps): ReactNode {
  const combinationIds = combinations.map(({ id }) => id);

  function moveCombination({ id, name }: Combination, offset: number): void {
    const targetIndex = combinationIds.indexOf(id) + offset;
    if (targetIndex < 0 || targetIndex >= combinationIds.length) return;

    onChange(moveToIndex(combinationIds, id, targetIndex));
    AccessibilityInfo.announceForAccessibility(
      `${name} is now ${targetIndex + 1} of ${combinationIds.length}`,
    );
  }

  return (
    <Sortable.Grid
      customHandle
      data={combinations}
      scrollableRef={scrollViewRef}
      overDrag="vertical"
      activeItemScale={1.02}
      dragActivationDelay={0}
      itemEntering={null}
      itemExiting={null}
      onOrderChange={() => void selectionAsync()}
      onDragEnd={({ data }) => onChange(data.map(({ id }) => id))}
      renderItem={({ item }) => (
        <RoundCombinationRow
          combination={item}
          onMove={(offset) => moveCombination(item, offset)}
          onRemove={() => onChange(without(combinationIds, item.id))}
        />
      )}
    />
  );
}
