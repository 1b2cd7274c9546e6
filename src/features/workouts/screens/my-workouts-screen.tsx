import type { ScreenProps } from '@core/routes';
import { PremiumButton } from '@features/subscription';
import { EmptyState, QueryView, StackScreen } from '@shared/components';
import Plus from 'lucide-react-native/icons/plus';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';

import { SavedWorkoutList } from '../components/saved-workout-list';
import { useWorkouts } from '../hooks/use-workouts';

export function MyWorkoutsScreen({ navigation }: ScreenProps<'MyWorkouts'>): ReactNode {
  const workoutsQuery = useWorkouts('saved');
  const hasWorkouts = Boolean(workoutsQuery.data?.length);
  const buildButtonProps = {
    label: 'Build',
    icon: Plus,
    onPress: () => navigation.navigate('WorkoutEditor'),
  };

  const emptyState = (
    <EmptyState
      pose="lead_hook"
      title="No saved workouts yet"
      message="Generate one in seconds, or build your own round by round."
    >
      <PremiumButton
        label="Generate"
        icon={Shuffle}
        onPress={() => navigation.navigate('Generator')}
      />
      <PremiumButton variant="secondary" {...buildButtonProps} />
    </EmptyState>
  );

  return (
    <StackScreen
      title="My Workouts"
      isScrollable={!hasWorkouts}
      accessory={
        hasWorkouts && <PremiumButton variant="outline" size="small" {...buildButtonProps} />
      }
    >
      <QueryView query={workoutsQuery}>
        {(workouts) => (hasWorkouts ? <SavedWorkoutList workouts={workouts} /> : emptyState)}
      </QueryView>
    </StackScreen>
  );
}
