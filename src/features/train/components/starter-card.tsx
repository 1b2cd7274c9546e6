import { useWorkoutAccess } from '@features/session';
import { useSettings } from '@features/settings';
import { PremiumLock } from '@features/subscription';
import { WorkoutCard } from '@features/workouts';
import type { Workout } from '@features/workouts/domain';
import { Badge } from '@shared/components';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function StarterCard({ starter }: { starter: Workout }): ReactNode {
  const { starterUsed } = useSettings();
  const { openWorkout } = useWorkoutAccess();

  return (
    <WorkoutCard
      workout={starter}
      onPress={() => openWorkout(starter)}
      accessory={
        <View className="items-center gap-1.5">
          <Badge label={starterUsed ? 'Used' : 'Free'} />
          {starterUsed && <PremiumLock />}
        </View>
      }
    />
  );
}
