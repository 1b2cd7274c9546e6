import type { Combination } from '@features/combinations/domain';
import { SheetFooterSpacer } from '@shared/components';
import type { PropsWithChildren, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import type { RoundPlan } from '../domain';
import { RoundCard } from './round-card';

interface RoundListProps extends PropsWithChildren {
  roundPlans: readonly RoundPlan[];
  combinationsByRound: readonly Combination[][];
  /** Returns what is shown beside a round's heading. */
  renderAccessory?: (combinations: Combination[], roundIndex: number) => ReactNode;
}

/**
 * A workout's read-only rounds, which scroll together with `children` above them. It is
 * virtualized, because the largest workout has over a thousand chips.
 */
export function RoundList({
  roundPlans,
  combinationsByRound,
  renderAccessory,
  children,
}: RoundListProps): ReactNode {
  return (
    <FlatList
      data={combinationsByRound}
      className="-mx-4 flex-1 border-b border-border"
      contentContainerClassName="gap-3 px-4 pb-1"
      initialNumToRender={3}
      maxToRenderPerBatch={1}
      windowSize={7}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<View className="gap-3">{children}</View>}
      ListFooterComponent={SheetFooterSpacer}
      renderItem={({ item: combinations, index: roundIndex }) => (
        <RoundCard
          roundIndex={roundIndex}
          theme={roundPlans[roundIndex]?.theme ?? null}
          combinations={combinations}
          accessory={renderAccessory?.(combinations, roundIndex)}
        />
      )}
    />
  );
}
