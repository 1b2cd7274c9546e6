import { useCampProgress } from '@features/camp';
import { useLatestSessionRecord, WeekStrip } from '@features/history';
import { useWorkoutAccess } from '@features/session';
import { useSettings, useUpdateSettings } from '@features/settings';
import { useWorkout } from '@features/workouts';
import type { Workout } from '@features/workouts/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { selectHero } from '../domain/select-hero';
import { HeroCard } from './hero-card';
import { ShortcutTiles } from './shortcut-tiles';
import { StarterCard } from './starter-card';

export function FeaturedWorkouts({ starter }: { starter: Workout }): ReactNode {
  const { starterUsed, campDiscipline } = useSettings();
  const updateSettings = useUpdateSettings();
  const { isLocked, openWorkout } = useWorkoutAccess();
  const lastRecord = useLatestSessionRecord().data;
  const lastWorkoutQuery = useWorkout(lastRecord?.workoutId ?? '');
  const campQuery = useCampProgress(lastRecord?.discipline ?? campDiscipline);
  const isCampPending = !campQuery.data && !campQuery.isError;

  if (lastRecord && (lastWorkoutQuery.isPending || isCampPending)) {
    return <View className="h-[340px] rounded-3xl bg-control-background" />;
  }

  const hero = selectHero({
    starter,
    isStarterUsed: starterUsed,
    lastWorkout: lastWorkoutQuery.data ?? null,
    nextCampSession: campQuery.data?.nextSession ?? null,
  });

  function openHeroWorkout(): void {
    const { kind, discipline } = hero.workout;
    // Otherwise the Camp tab could show another discipline, without this session's progress.
    if (kind === 'camp') updateSettings({ campDiscipline: discipline });
    openWorkout(hero.workout);
  }

  return (
    <>
      <HeroCard {...hero} isLocked={isLocked(hero.workout)} onStart={openHeroWorkout} />
      <ShortcutTiles />
      {lastRecord && <WeekStrip />}
      {hero.workout.kind !== 'starter' && <StarterCard starter={starter} />}
    </>
  );
}
