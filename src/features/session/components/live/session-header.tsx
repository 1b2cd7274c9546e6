import { Badge, SegmentedProgress, Text } from '@shared/components';
import { formatDuration } from '@shared/format';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePhaseAppearance } from '../../hooks/use-phase-appearance';
import { useSessionState } from '../../hooks/use-session-state';
import type { LiveSession } from '../../live-session-store';

export function SessionHeader({ session }: { session: LiveSession }): ReactNode {
  const { rounds, workSec } = session.snapshot.workout;
  const { color } = usePhaseAppearance(session);
  const { roundIndex, totalRemainingSec, workSecDone, hasAudio } = useSessionState(
    session,
    ({ display, hasAudio }) => ({
      roundIndex: display.phase.roundIndex,
      totalRemainingSec: display.totalRemainingSec,
      workSecDone: display.workSecDone,
      hasAudio,
    }),
  );

  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-2">
        <Text variant="heading" role="heading" numberOfLines={1} className="flex-1">
          Round {roundIndex + 1}/{rounds}
        </Text>
        {!hasAudio && <Badge icon={VolumeX} label="No sound" />}
        <Text
          variant="secondary"
          color="text"
          maxFontSizeMultiplier={1.3}
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {formatDuration(totalRemainingSec)} left
        </Text>
      </View>
      <SegmentedProgress
        label="Round progress"
        segmentCount={rounds}
        filledCount={workSecDone / workSec}
        color={color}
      />
    </View>
  );
}
