import { Icon, PillRow, Pressable, Text } from '@shared/components';
import { formatCount } from '@shared/format';
import times from 'lodash/times';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EditedRound } from './round-editor';

const MAX_DOT_COUNT = 5;

function describeRound({ combinations, uncalledCount }: EditedRound): string {
  if (combinations.length === 0) return 'empty';
  const countLabel = formatCount(combinations.length, 'combination');
  return uncalledCount > 0 ? `${countLabel}, ${uncalledCount} won’t fit` : countLabel;
}

function StatusMark({ round, isSelected }: { round: EditedRound; isSelected: boolean }): ReactNode {
  if (round.error)
    return <Icon icon={CircleAlert} size={12} color={isSelected ? 'background' : 'error'} />;
  if (round.uncalledCount > 0) {
    return <Icon icon={TriangleAlert} size={12} color={isSelected ? 'background' : 'phaseReady'} />;
  }
  return times(Math.min(round.combinations.length, MAX_DOT_COUNT), (dotIndex) => (
    <View
      key={dotIndex}
      className={`h-1 w-1 rounded-full ${isSelected ? 'bg-background' : 'bg-accent'}`}
    />
  ));
}

function getTileClass(round: EditedRound, isSelected: boolean): string {
  if (isSelected) return 'border-text bg-text';
  if (round.error) return 'border-error';
  return round.combinations.length > 0
    ? 'border-border bg-card'
    : 'border-dashed border-figure-far';
}

interface RoundSelectorProps {
  rounds: readonly EditedRound[];
  selectedIndex: number;
  onSelect: (roundIndex: number) => void;
}

export function RoundSelector({ rounds, selectedIndex, onSelect }: RoundSelectorProps): ReactNode {
  return (
    <PillRow role="radiogroup" label="Round to edit">
      {rounds.map((round, roundIndex) => {
        const isSelected = roundIndex === selectedIndex;
        return (
          <Pressable
            key={roundIndex}
            role="radio"
            aria-checked={isSelected}
            aria-label={`Round ${roundIndex + 1}, ${describeRound(round)}`}
            className={`mb-1.5 min-h-14 w-[52px] items-center justify-center rounded-2xl border ${getTileClass(round, isSelected)}`}
            onPress={() => onSelect(roundIndex)}
          >
            <Text variant="heading" color={isSelected ? 'background' : 'text'}>
              {roundIndex + 1}
            </Text>
            {(round.combinations.length > 0 || round.error !== undefined) && (
              <View className="h-3 flex-row items-center gap-0.5">
                <StatusMark round={round} isSelected={isSelected} />
              </View>
            )}
          </Pressable>
        );
      })}
    </PillRow>
  );
}
