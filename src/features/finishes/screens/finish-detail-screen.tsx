import type { ScreenProps } from '@core/routes';
import { PremiumButton } from '@features/subscription';
import { Button, EmptyState, StackScreen, Text } from '@shared/components';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { AdaptationCard } from '../components/adaptation-card';
import { CoachingNotes } from '../components/coaching-notes';
import { FightDetails } from '../components/fight-details';
import { FinishUsageList } from '../components/finish-usage-list';
import { ObservedCard } from '../components/observed-card';
import { findFinish, formatFinishMetadata } from '../domain';

export function FinishDetailScreen({ navigation, route }: ScreenProps<'FinishDetail'>): ReactNode {
  const finish = findFinish(route.params.finishId);

  // An update can remove a study while its adaptation stays in the athlete's workouts.
  if (!finish) {
    return (
      <StackScreen>
        <EmptyState
          title="Study not available"
          message="It’s no longer in Roundcall, but its combination still works in your workouts."
        >
          <Button
            label="Browse finishes"
            variant="secondary"
            onPress={() => navigation.popTo('Tabs', { screen: 'Finishes' })}
          />
        </EmptyState>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={finish.title}
      subtitle={finish.matchup}
      accessory={
        <Text variant="label" className="shrink text-right">
          {formatFinishMetadata(finish)}
        </Text>
      }
      footer={
        <PremiumButton
          label="Import to workout"
          icon={Plus}
          onPress={() =>
            navigation.navigate('AddToWorkout', { combinationId: finish.adaptation.id })
          }
        />
      }
    >
      <ObservedCard finish={finish} />
      <AdaptationCard adaptation={finish.adaptation} />
      <CoachingNotes finish={finish} />
      <FinishUsageList finish={finish} />
      <FightDetails finish={finish} />
    </StackScreen>
  );
}
