import { FinishBadge } from '@features/combinations';
import { AnimatedStrikeFigure } from '@features/strikes';
import { Text } from '@shared/components';
import { joinMetadata } from '@shared/format';
import { type ReactNode, useMemo } from 'react';
import { type LayoutRectangle, View } from 'react-native';

import { listCalledLabels } from '../../domain/called-labels';
import { fitChips } from '../../domain/chip-layout';
import { useSessionState } from '../../hooks/use-session-state';
import type { LiveSession } from '../../live-session-store';
import { SessionChips } from './session-chips';

const NEXT_LINE_HEIGHT = 40;
/** The figure shrinks to this share of the height before the chips shrink. */
const MIN_FIGURE_SHARE = 0.3;
const FIGURE_MARGIN = 8;

interface WorkViewProps {
  session: LiveSession;
  area: Pick<LayoutRectangle, 'width' | 'height'>;
}

/**
 * The figure, the chips and the next combination. The chips' area fits the round's tallest
 * combination, so nothing moves when the combination changes; the figure takes what is left.
 */
export function WorkView({ session, area: { width, height } }: WorkViewProps): ReactNode {
  const { combinationsByRound, calloutStyle } = session.snapshot;
  const { phase, callout, nextCallout, activeStrikeIndex, doneStrikeCount } = useSessionState(
    session,
    ({ display }) => ({
      phase: display.phase,
      callout: display.callout,
      nextCallout: display.nextCallout,
      activeStrikeIndex: display.activeStrikeIndex,
      doneStrikeCount: display.doneStrikeCount,
    }),
  );
  const combinations = useMemo(() => {
    const maxChipArea = { width, height: height * (1 - MIN_FIGURE_SHARE) - NEXT_LINE_HEIGHT };
    return (combinationsByRound[phase.roundIndex] ?? []).map(({ strikes, finishId }) => {
      const labels = listCalledLabels(strikes, calloutStyle);
      return { labels, finishId, layout: fitChips(labels, maxChipArea) };
    });
  }, [combinationsByRound, phase.roundIndex, calloutStyle, width, height]);

  const combination = callout && combinations[callout.combinationIndex];
  const nextCombination = nextCallout && combinations[nextCallout.combinationIndex];
  const activeSlot = activeStrikeIndex === null ? undefined : callout?.slots[activeStrikeIndex];
  const chipAreaHeight = Math.max(...combinations.map(({ layout }) => layout.totalHeight));
  const figureAreaHeight = height - chipAreaHeight - NEXT_LINE_HEIGHT;

  return (
    <>
      <View className="items-center" style={{ height: figureAreaHeight }}>
        <AnimatedStrikeFigure
          strikeCode={activeSlot?.strikeCode}
          animationKey={activeSlot?.startMs}
          size={Math.min(figureAreaHeight - FIGURE_MARGIN, width)}
        />
        {combination?.finishId && (
          <View className="absolute bottom-3 right-0">
            <FinishBadge />
          </View>
        )}
      </View>
      <View style={{ height: chipAreaHeight }}>
        {combination && (
          <SessionChips
            labels={combination.labels}
            layout={combination.layout}
            activeIndex={activeStrikeIndex}
            doneCount={doneStrikeCount}
          />
        )}
      </View>
      <View className="justify-center" style={{ height: NEXT_LINE_HEIGHT }}>
        <Text
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="pt-2 text-center"
        >
          {joinMetadata('Next', nextCombination?.labels.join(', ') ?? 'The bell')}
        </Text>
      </View>
    </>
  );
}
