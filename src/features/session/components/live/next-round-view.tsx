import { Button, Card, MAX_DISPLAY_FONT_SCALE, Text } from '@shared/components';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useSessionState } from '../../hooks/use-session-state';
import type { LiveSession } from '../../live-session-store';
import { NextRoundRow } from './next-round-row';

const VISIBLE_COMBINATION_COUNT = 3;
/** Skip rest, and the card's padding and gaps. */
const FIXED_HEIGHT = 138;
/** The heading, the theme and "+N more", at the default text size. */
const TEXT_HEIGHT = 64;
const MIN_ROW_AREA_HEIGHT = 90;

interface NextRoundViewProps {
  session: LiveSession;
  availableHeight: number;
}

/** The next round's preview, in Get ready and Rest. */
export function NextRoundView({ session, availableHeight }: NextRoundViewProps): ReactNode {
  const { workout, combinationsByRound, calloutStyle } = session.snapshot;
  const { fontScale } = useWindowDimensions();
  const { phase, canSkipRest, isPreparing } = useSessionState(session, ({ display, playback }) => ({
    phase: display.phase,
    canSkipRest: display.canSkipRest,
    isPreparing: playback.status === 'loading' && playback.elapsedMs === 0,
  }));
  const roundIndex = phase.kind === 'rest' ? phase.roundIndex + 1 : 0;
  const combinations = combinationsByRound[roundIndex] ?? [];
  const visibleCombinations = combinations.slice(0, VISIBLE_COMBINATION_COUNT);
  const hiddenCount = combinations.length - visibleCombinations.length;
  const theme = workout.roundPlans[roundIndex]?.theme;
  const isLastRound = roundIndex > 0 && roundIndex === workout.rounds - 1;
  const reservedHeight = FIXED_HEIGHT + TEXT_HEIGHT * Math.min(fontScale, MAX_DISPLAY_FONT_SCALE);
  const rowAreaHeight = Math.max(availableHeight - reservedHeight, MIN_ROW_AREA_HEIGHT);
  const isCompact = rowAreaHeight === MIN_ROW_AREA_HEIGHT;

  return (
    <View className="flex-1 justify-between gap-2">
      <Card className={`shrink overflow-hidden ${isCompact ? 'gap-1 py-2' : 'mt-2 gap-2'}`}>
        <View>
          <View className="flex-row items-center justify-between">
            <Text variant="heading" role="heading">
              Up next
            </Text>
            <Text variant="label" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
              {isLastRound ? 'Last round' : `Round ${roundIndex + 1}`}
            </Text>
          </View>
          {theme && !isCompact && (
            <Text
              variant="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            >
              {theme}
            </Text>
          )}
        </View>
        {visibleCombinations.map((combination, combinationIndex) => (
          <NextRoundRow
            key={combinationIndex}
            combination={combination}
            calloutStyle={calloutStyle}
            maxHeight={Math.floor(rowAreaHeight / visibleCombinations.length)}
          />
        ))}
        {hiddenCount > 0 && (
          <Text variant="secondary" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
            +{hiddenCount} more
          </Text>
        )}
      </Card>
      {isPreparing && <Button label="Preparing your trainer…" variant="plain" isBusy />}
      {phase.kind === 'rest' && (
        <Button
          label="Skip rest"
          icon={SkipForward}
          variant="outline"
          disabled={!canSkipRest}
          onPress={session.skipRest}
        />
      )}
    </View>
  );
}
