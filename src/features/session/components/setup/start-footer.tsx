import { getTotalDurationSec } from '@features/playback/domain';
import { useSettings } from '@features/settings';
import { usePremiumGate } from '@features/subscription';
import { Button, Text } from '@shared/components';
import { formatCount, formatDuration } from '@shared/format';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { requiresPremium } from '../../domain/start-rules';
import { type SessionRequest, useStartSession } from '../../hooks/use-start-session';

interface StartFooterProps {
  request: SessionRequest;
  isDisabled: boolean;
}

export function StartFooter({ request, isDisabled }: StartFooterProps): ReactNode {
  const { workout } = request;
  const { getReadySec, starterUsed } = useSettings();
  const { isPremium } = usePremiumGate();
  const { startSession, isStarting } = useStartSession(request);
  const isLocked = requiresPremium(workout, starterUsed) && !isPremium;
  const totalDuration = formatDuration(getTotalDurationSec(workout, getReadySec));
  const roundCount = formatCount(workout.rounds, 'round');

  return (
    <View className="flex-row items-center gap-4">
      <View
        accessible
        role="group"
        aria-label={`Total: ${totalDuration}, ${roundCount}`}
        className="min-w-[72px]"
      >
        <Text variant="stat">{totalDuration}</Text>
        <Text variant="secondary" maxFontSizeMultiplier={1.3}>
          {roundCount}
        </Text>
      </View>
      <Button
        label="Start"
        icon={isLocked ? Lock : Play}
        accessibilityHint={isLocked ? 'Needs Premium' : undefined}
        className="flex-1"
        disabled={isDisabled}
        isBusy={isStarting}
        onPress={startSession}
      />
    </View>
  );
}
