import { formatWorkoutLength } from '@features/workouts/domain';
import { Badge, Icon, IconCircle, Pressable, Text } from '@shared/components';
import { formatCount, joinMetadata } from '@shared/format';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CampSessionProgress } from '../domain';

function formatStatus({ status, order, roundsFinished, workout }: CampSessionProgress): string {
  switch (status) {
    case 'completed':
      return joinMetadata('Completed', `${formatCount(roundsFinished, 'round')} done`);
    case 'available':
      return formatWorkoutLength(workout);
    case 'locked':
      return joinMetadata(`After session ${order - 1}`, formatCount(workout.rounds, 'round'));
  }
}

function StatusMarker({ status, order }: Pick<CampSessionProgress, 'status' | 'order'>): ReactNode {
  switch (status) {
    case 'completed':
      return <IconCircle icon={Check} color="background" backgroundColor="text" />;
    case 'available':
      return (
        <View className="h-11 w-11 items-center justify-center rounded-full border-2 border-accent bg-control-background">
          <Text variant="heading">{order}</Text>
        </View>
      );
    case 'locked':
      return <IconCircle icon={Lock} color="textSecondary" />;
  }
}

interface CampSessionRowProps {
  session: CampSessionProgress;
  onPress: () => void;
}

export function CampSessionRow({ session, onPress }: CampSessionRowProps): ReactNode {
  const { order, status, workout } = session;

  return (
    <Pressable
      aria-label={`Session ${order}, ${workout.name}, ${status}`}
      accessibilityHint={formatStatus(session)}
      className="flex-row items-center gap-3 py-1.5"
      onPress={onPress}
    >
      <StatusMarker status={status} order={order} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong" color={status === 'locked' ? 'textSecondary' : 'text'}>
          {workout.name}
        </Text>
        <Text variant="secondary">{formatStatus(session)}</Text>
      </View>
      {status === 'available' && <Badge label="Next" color="accent" />}
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Pressable>
  );
}
