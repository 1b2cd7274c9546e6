import { AUDIO_ERROR_NOTICES } from '@features/playback';
import { isAudioError, type PauseReason } from '@features/playback/domain';
import { StrikeFigure } from '@features/strikes';
import { VoiceFallbackNotice } from '@features/voices';
import { Button, Notice, type NoticeProps, SAVE_FAILED_NOTICE } from '@shared/components';
import Pause from 'lucide-react-native/icons/pause';
import Phone from 'lucide-react-native/icons/phone';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useSessionState } from '../../hooks/use-session-state';
import type { LiveSession } from '../../live-session-store';

const MIN_FIGURE_SIZE = 64;

const PAUSE_NOTICES: Record<PauseReason, NoticeProps> = {
  user: {
    icon: Pause,
    title: 'You paused the clock',
    message: 'Resume picks up from this second.',
  },
  interruption: {
    icon: Phone,
    title: 'Another sound interrupted us',
    message: 'Your round is waiting where you left it.',
  },
  // A new session plays before this screen opens, so only a recovered one has not started.
  notStarted: {
    icon: RotateCcw,
    title: 'Roundcall closed mid-workout',
    message: 'Resume from here, or end and keep what you did.',
  },
  ...AUDIO_ERROR_NOTICES,
};

/** Says why the clock has stopped. */
export function PausedView({ session }: { session: LiveSession }): ReactNode {
  const [figureSize, setFigureSize] = useState(0);
  const pauseReason = useSessionState(session, ({ playback, recordStatus }) =>
    recordStatus === 'failed' ? null : playback.pauseReason,
  );

  return (
    <View className="flex-1 gap-2">
      <View
        className="max-h-[280px] flex-1 items-center"
        onLayout={(event) => setFigureSize(event.nativeEvent.layout.height)}
      >
        {figureSize >= MIN_FIGURE_SIZE && (
          <StrikeFigure strikeCode={undefined} size={figureSize} tone="muted" />
        )}
      </View>
      <View className="shrink gap-2 overflow-hidden">
        <Notice {...(pauseReason ? PAUSE_NOTICES[pauseReason] : SAVE_FAILED_NOTICE)} />
        {pauseReason === 'notStarted' && <VoiceFallbackNotice />}
      </View>
      {isAudioError(pauseReason) && (
        <Button
          label="Train without sound"
          icon={Vibrate}
          variant="outline"
          onPress={session.playWithoutAudio}
        />
      )}
    </View>
  );
}
