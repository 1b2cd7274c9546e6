import { useAppNavigation } from '@core/routes';
import { LockableButton, usePremiumGate } from '@features/subscription';
import { Icon, Sheet, Text } from '@shared/components';
import { joinMetadata } from '@shared/format';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CAMP_PHASE_LABELS, type CampSessionProgress } from '../domain';
import { CampSessionDetails } from './camp-session-details';

function UnlockHint({ order }: { order: number }): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center justify-center gap-2 rounded-[18px] border border-dashed border-border px-4">
      <Icon icon={Lock} size={18} color="textSecondary" />
      <Text variant="strong" color="textSecondary" className="shrink">
        {`Complete session ${order - 1} to unlock`}
      </Text>
    </View>
  );
}

interface CampSessionSheetProps {
  session: CampSessionProgress;
  onDismissed: () => void;
}

/** Opens when it mounts. Unmount it in `onDismissed`. */
export function CampSessionSheet({ session, onDismissed }: CampSessionSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const { isPremium, runIfPremium } = usePremiumGate();
  const [closeReason, setCloseReason] = useState<'start' | 'cancel' | null>(null);
  const { order, phase, status, workout } = session;

  function handleDismissed(): void {
    onDismissed();
    if (closeReason !== 'start') return;
    runIfPremium(() => navigation.navigate('PreSession', { workoutId: workout.id }));
  }

  const footer =
    status === 'locked' ? (
      <UnlockHint order={order} />
    ) : (
      // PremiumButton would open the Paywall while the native sheet is still presented.
      <LockableButton
        label={status === 'completed' ? 'Repeat session' : 'Start session'}
        icon={Play}
        isLocked={!isPremium}
        onPress={() => setCloseReason('start')}
      />
    );

  return (
    <Sheet
      isScrollable
      isOpen={closeReason === null}
      title={workout.name}
      subtitle={joinMetadata(`Session ${order}`, CAMP_PHASE_LABELS[phase])}
      footer={footer}
      onClose={() => setCloseReason('cancel')}
      onDismissed={handleDismissed}
    >
      <CampSessionDetails workout={workout} />
    </Sheet>
  );
}
