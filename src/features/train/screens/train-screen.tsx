import { LEVEL_LABELS, LEVELS } from '@core/training';
import { useWorkoutAccess } from '@features/session';
import { useSettings, useUpdateSettings } from '@features/settings';
import { PremiumLock } from '@features/subscription';
import { useWorkouts, WorkoutCard } from '@features/workouts';
import { DisciplineFilter, QueryView, Screen, Text } from '@shared/components';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { FeaturedWorkouts } from '../components/featured-workouts';

const INITIAL_ROW_COUNT = 3;

export function TrainScreen(): ReactNode {
  const { trainDiscipline } = useSettings();
  const updateSettings = useUpdateSettings();
  const { isLocked, openWorkout } = useWorkoutAccess();
  const starter = useWorkouts('starter').data?.find(
    ({ discipline }) => discipline === (trainDiscipline ?? 'boxing'),
  );
  const structuredQuery = useWorkouts('structured');
  const workouts = sortBy(
    structuredQuery.data?.filter(
      ({ discipline }) => !trainDiscipline || discipline === trainDiscipline,
    ),
    ({ level }) => LEVELS.indexOf(level),
  );

  return (
    <Screen hasTabBar isScrollable={false}>
      <FlatList
        data={workouts}
        initialNumToRender={INITIAL_ROW_COUNT}
        className="-mx-4"
        contentContainerClassName="gap-3 px-4 pb-4"
        ListHeaderComponent={
          <View className="gap-3">
            <Text variant="title" role="heading">
              Train
            </Text>
            {starter && <FeaturedWorkouts starter={starter} />}
            <DisciplineFilter
              value={trainDiscipline}
              onChange={(discipline) => updateSettings({ trainDiscipline: discipline })}
            />
          </View>
        }
        ListEmptyComponent={<QueryView query={structuredQuery}>{() => null}</QueryView>}
        renderItem={({ item: workout, index }) => (
          <View className="gap-2">
            {workout.level !== workouts[index - 1]?.level && (
              <Text variant="label" role="heading" className={index > 0 ? 'pt-3' : ''}>
                {LEVEL_LABELS[workout.level]}
              </Text>
            )}
            <WorkoutCard
              workout={workout}
              accessory={isLocked(workout) ? <PremiumLock /> : undefined}
              onPress={() => openWorkout(workout)}
            />
          </View>
        )}
      />
    </Screen>
  );
}
