import { DISCIPLINE_LABELS, LEVEL_LABELS } from '@core/training';
import { Notice, Text } from '@shared/components';
import { joinMetadata } from '@shared/format';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  findRoundIndexes,
  formatCompatibleDisciplines,
  formatWorkoutLength,
  type Workout,
} from '../../domain';
import type { AdditionSelection } from '../../hooks/use-add-to-workout';
import type { AdditionOptions } from '../../hooks/use-addition-options';
import { AddToWorkoutOption, type AddToWorkoutOptionProps } from './add-to-workout-option';
import { AddToWorkoutOutline } from './add-to-workout-outline';
import { AddToWorkoutRounds } from './add-to-workout-rounds';

interface AddToWorkoutListProps {
  options: AdditionOptions;
  selection: AdditionSelection;
  isUndone: boolean;
  onChange: (selection: AdditionSelection) => void;
  onScrollRequest: (y: number) => void;
}

function GroupHeading({ title, caption }: { title: string; caption?: string }): ReactNode {
  return (
    <View className="gap-0.5 pt-2">
      <Text variant="label" role="heading">
        {title}
      </Text>
      {caption ? <Text variant="secondary">{caption}</Text> : null}
    </View>
  );
}

export function AddToWorkoutList({
  options,
  selection,
  isUndone,
  onChange,
  onScrollRequest,
}: AddToWorkoutListProps): ReactNode {
  const { combination, savedWorkouts, incompatibleCount, structuredWorkouts, drillWorkout } =
    options;
  const noun = combination.finishId ? 'finish' : 'combination';
  const disciplines = formatCompatibleDisciplines(combination.discipline);
  const compatibilityRule = `This ${noun} fits ${disciplines} workouts only`;

  function getOptionProps(workout: Workout, category: string): AddToWorkoutOptionProps {
    return {
      title: workout.name,
      subtitle: joinMetadata(category, formatWorkoutLength(workout)),
      isSelected: workout.id === selection.workout.id,
      onSelect: () => onChange({ workout, roundIndexes: [] }),
      onScrollRequest,
    };
  }

  function renderWorkout(workout: Workout): ReactNode {
    const category =
      workout.discipline === combination.discipline
        ? LEVEL_LABELS[workout.level]
        : DISCIPLINE_LABELS[workout.discipline];

    return (
      <AddToWorkoutOption key={workout.id} {...getOptionProps(workout, category)}>
        <AddToWorkoutRounds
          combinationId={combination.id}
          selection={selection}
          onChange={(roundIndexes) => onChange({ ...selection, roundIndexes })}
        />
      </AddToWorkoutOption>
    );
  }

  // The options are direct children, so that their layout offsets are scroll offsets.
  return (
    <View className="gap-2.5 pb-3">
      {isUndone && (
        <Notice
          tone="success"
          icon={Undo2}
          title="Undone"
          message="Your workouts are as they were."
        />
      )}
      {savedWorkouts.length > 0 ? (
        <GroupHeading
          title="Your workouts"
          caption={incompatibleCount > 0 ? `${compatibilityRule}.` : undefined}
        />
      ) : (
        <Notice
          title={incompatibleCount > 0 ? 'None of your workouts fit' : 'No saved workouts yet'}
          message={`${compatibilityRule}. Start one below.`}
        />
      )}
      {savedWorkouts.map(renderWorkout)}

      <AddToWorkoutOption
        {...getOptionProps(drillWorkout, 'Builds up to it')}
        title={`New workout with this ${noun}`}
      >
        <AddToWorkoutOutline
          library={options.library}
          workout={drillWorkout}
          highlightedIndexes={findRoundIndexes(drillWorkout, combination.id, 'included')}
        />
      </AddToWorkoutOption>

      <GroupHeading
        title="Structured workouts"
        caption="You get your own copy. The original stays as it is."
      />
      {structuredWorkouts.map(renderWorkout)}
    </View>
  );
}
