import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, useWindowDimensions, View } from 'react-native';

import { useSessionState } from '../../hooks/use-session-state';
import type { LiveSession } from '../../live-session-store';
import { NextRoundView } from './next-round-view';
import { PausedView } from './paused-view';
import { WorkView } from './work-view';

/** Fills the space between the countdown and the controls. Its content fits without scrolling. */
export function SessionBody({ session }: { session: LiveSession }): ReactNode {
  const windowSize = useWindowDimensions();
  const [layout, setLayout] = useState<LayoutRectangle>();
  const area = layout ?? { width: windowSize.width, height: windowSize.height / 2 };
  const mode = useSessionState(session, ({ playback, display, recordStatus }) =>
    playback.status === 'paused' || recordStatus === 'failed' ? 'paused' : display.phase.kind,
  );

  return (
    <View className="flex-1" onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {mode === 'paused' && <PausedView session={session} />}
      {mode === 'work' && <WorkView session={session} area={area} />}
      {(mode === 'ready' || mode === 'rest') && (
        <NextRoundView session={session} availableHeight={area.height} />
      )}
    </View>
  );
}
