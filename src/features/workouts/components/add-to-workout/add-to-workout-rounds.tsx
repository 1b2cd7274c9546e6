import { ROUND_LIMIT_MESSAGE } from '@features/combinations/domain';
import { Icon, Pressable, Text } from '@shared/components';
import upperFirst from 'lodash/upperFirst';
import xor from 'lodash/xor';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  findRoundIndexes,
  formatRoundList,
  getRoundStatus,
  type RoundStatus,
  type Workout,
} from '../../domain';
import type { AdditionSelection } from '../../hooks/use-add-to-workout';

const STATUS_SUFFIXES = { available: '', included: ', already added', full: ', full' };

interface RoundTileProps {
  roundIndex: number;
  status: RoundStatus;
  isSelected: boolean;
  onPress: () => void;
}

function RoundTile({ roundIndex, status, isSelected, onPress }: RoundTileProps): ReactNode {
  const isAvailable = status === 'available';
  const fillClass = isSelected ? 'bg-text' : 'bg-control-background';
  const numberColor = isSelected ? 'background' : 'text';

  return (
    <Pressable
      role="checkbox"
      aria-label={`Round ${roundIndex + 1}${STATUS_SUFFIXES[status]}`}
      aria-checked={isSelected}
      disabled={!isAvailable}
      // At some Android widths, five tiles of 20% round up past the row and wrap.
      className="w-[19.99%] p-[3px]"
      onPress={onPress}
    >
      <View
        className={`min-h-[52px] items-center justify-center rounded-2xl ${isAvailable ? fillClass : 'border border-border'}`}
      >
        <Text variant="heading" color={isAvailable ? numberColor : 'textSecondary'}>
          {roundIndex + 1}
        </Text>
        {status === 'included' && <Icon icon={Check} size={14} color="phaseRest" />}
        {status === 'full' && (
          <Text variant="chip" color="textSecondary" className="text-[11px] leading-[14px]">
            Full
          </Text>
        )}
      </View>
    </Pressable>
  );
}

/** Formats the start of a sentence: `Round 2 is`, `Rounds 2 and 3 are`. */
function formatRoundSubject(roundIndexes: readonly number[]): string {
  return `${upperFirst(formatRoundList(roundIndexes))} ${roundIndexes.length === 1 ? 'is' : 'are'}`;
}

function listRoundNotes(workout: Workout, combinationId: string): string[] {
  const includedIndexes = findRoundIndexes(workout, combinationId, 'included');
  const fullIndexes = findRoundIndexes(workout, combinationId, 'full');
  const emptyIndexes = workout.roundPlans.flatMap(({ combinationIds }, roundIndex) =>
    combinationIds.length === 0 ? roundIndex : [],
  );

  const notes = [];
  if (includedIndexes.length > 0) notes.push(`Already in ${formatRoundList(includedIndexes)}.`);
  if (fullIndexes.length > 0) {
    notes.push(`${formatRoundSubject(fullIndexes)} full. ${ROUND_LIMIT_MESSAGE}.`);
  }
  if (emptyIndexes.length > 0) notes.push(`${formatRoundSubject(emptyIndexes)} empty so far.`);
  return notes;
}

interface AddToWorkoutRoundsProps {
  combinationId: string;
  selection: AdditionSelection;
  onChange: (roundIndexes: number[]) => void;
}

export function AddToWorkoutRounds({
  combinationId,
  selection: { workout, roundIndexes },
  onChange,
}: AddToWorkoutRoundsProps): ReactNode {
  const availableIndexes = findRoundIndexes(workout, combinationId, 'available');
  const isAllSelected = roundIndexes.length === availableIndexes.length;

  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between">
        <Text variant="label" className="shrink">
          Add to rounds
        </Text>
        {availableIndexes.length > 1 && (
          <Pressable
            className="-my-3 min-h-11 min-w-11 items-end justify-center"
            onPress={() => onChange(isAllSelected ? [] : availableIndexes)}
          >
            <Text variant="chip" color="accent">
              {isAllSelected ? 'Clear' : 'Select all'}
            </Text>
          </Pressable>
        )}
      </View>
      <View role="group" aria-label="Rounds" className="-mx-[3px] flex-row flex-wrap">
        {workout.roundPlans.map((roundPlan, roundIndex) => (
          <RoundTile
            key={roundIndex}
            roundIndex={roundIndex}
            status={getRoundStatus(roundPlan, combinationId)}
            isSelected={roundIndexes.includes(roundIndex)}
            onPress={() => onChange(xor(roundIndexes, [roundIndex]))}
          />
        ))}
      </View>
      {listRoundNotes(workout, combinationId).map((note) => (
        <Text key={note} variant="secondary">
          {note}
        </Text>
      ))}
    </View>
  );
}
