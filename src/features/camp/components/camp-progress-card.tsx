import { useAppNavigation } from '@core/routes';
import { DISCIPLINE_LABELS } from '@core/training';
import { AnimatedStrikeFigure } from '@features/strikes';
import { PremiumButton } from '@features/subscription';
import { formatWorkoutLength } from '@features/workouts/domain';
import { Card, FittedTitle, IconCircle, SegmentedProgress, Text } from '@shared/components';
import { formatCount, joinMetadata } from '@shared/format';
import Play from 'lucide-react-native/icons/play';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CampProgress, CampSessionProgress } from '../domain';

function NextSession({ session }: { session: CampSessionProgress }): ReactNode {
  const navigation = useAppNavigation();
  const { order, featuredStrike, workout } = session;

  return (
    <>
      <View className="flex-row items-center gap-2 pt-1">
        <View className="flex-1 gap-1">
          <Text variant="label" color="accent">
            {joinMetadata('Next', DISCIPLINE_LABELS[workout.discipline])}
          </Text>
          <FittedTitle title={workout.name} maxFontSize={32} />
          <Text variant="secondary">{formatWorkoutLength(workout)}</Text>
        </View>
        <AnimatedStrikeFigure strikeCode={featuredStrike} size={104} backgroundColor="card" />
      </View>
      <PremiumButton
        label={`Start session ${order}`}
        icon={Play}
        onPress={() => navigation.navigate('PreSession', { workoutId: workout.id })}
      />
    </>
  );
}

function CampComplete(): ReactNode {
  return (
    <View className="items-center gap-2 py-3">
      <IconCircle icon={Trophy} size={72} color="onAccent" backgroundColor="phaseReady" />
      <Text variant="heading" role="heading" className="pt-1 text-[32px] leading-[34px]">
        Camp complete
      </Text>
      <Text color="textSecondary" className="text-center">
        You went the distance. Repeat any session to stay sharp, or pick another discipline.
      </Text>
    </View>
  );
}

export function CampProgressCard({ progress }: { progress: CampProgress }): ReactNode {
  const { sessions, nextSession, completedCount, roundsFinished } = progress;

  return (
    <Card className={nextSession ? '' : 'border-phase-ready'}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="heading">{`${completedCount} of ${sessions.length} sessions`}</Text>
        <Text variant="secondary">{`${formatCount(roundsFinished, 'round')} finished`}</Text>
      </View>
      <SegmentedProgress
        label="Camp progress"
        segmentCount={sessions.length}
        filledCount={completedCount}
        color={nextSession ? 'accent' : 'phaseReady'}
      />
      {nextSession ? <NextSession session={nextSession} /> : <CampComplete />}
    </Card>
  );
}
