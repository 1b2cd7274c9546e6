import { Pressable, Text } from '@shared/components';
import { formatDuration } from '@shared/format';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { usePhaseAppearance } from '../../hooks/use-phase-appearance';
import { useSessionState } from '../../hooks/use-session-state';
import type { LiveSession } from '../../live-session-store';

/** The phase and its remaining time. All of it is a pause target, large enough for a glove. */
export function Countdown({ session }: { session: LiveSession }): ReactNode {
  const { width, height } = useWindowDimensions();
  const { label, color } = usePhaseAppearance(session);
  const remainingSec = useSessionState(session, ({ display }) => display.phaseRemainingSec);
  const fontSize = Math.round(Math.min(width * 0.46, height * 0.205));

  return (
    // A screen reader uses the Pause button, and reads the two texts separately.
    <Pressable
      accessible={false}
      role="none"
      tabIndex={-1}
      className="items-center"
      style={{ paddingTop: fontSize * 0.09 }}
      onPress={session.pause}
    >
      <Text
        variant="heading"
        color={color}
        maxFontSizeMultiplier={1.15}
        className="text-[30px] leading-[36px] tracking-[3px] max-[359px]:text-[24px] max-[359px]:leading-[28px]"
      >
        {label}
      </Text>
      <Text
        role="timer"
        variant="stat"
        allowFontScaling={false}
        style={{
          fontSize,
          fontVariant: ['tabular-nums'],
          // Margins trim the font's leading, because a smaller line height clips glyphs on iOS.
          lineHeight: fontSize * 1.2,
          marginTop: fontSize * -0.2,
          marginBottom: fontSize * -0.14,
        }}
      >
        {formatDuration(remainingSec)}
      </Text>
    </Pressable>
  );
}
