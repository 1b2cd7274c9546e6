import { Badge, Icon, Text } from '@shared/components';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CAMP_PHASE_LABELS, type CampPhase } from '../domain';

const PHASE_DESCRIPTIONS: Record<CampPhase, string> = {
  foundations: 'Your stance, first strikes and guard.',
  build: 'Change levels, counter and find angles.',
  pressure: 'Bursts, fatigue and a full fight.',
};

interface CampPhaseHeaderProps {
  phase: CampPhase;
  isCompleted: boolean;
}

export function CampPhaseHeader({ phase, isCompleted }: CampPhaseHeaderProps): ReactNode {
  return (
    <View className="pt-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="heading" role="heading">
          {CAMP_PHASE_LABELS[phase]}
        </Text>
        {isCompleted ? (
          <Badge label="Badge earned" icon={Award} color="phaseReady" />
        ) : (
          <Icon icon={Award} size={22} color="figureFar" />
        )}
      </View>
      <Text variant="secondary">{PHASE_DESCRIPTIONS[phase]}</Text>
    </View>
  );
}
