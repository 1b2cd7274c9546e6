import { FinishBadge } from '@features/combinations';
import type { CalloutStyle } from '@features/settings/domain';
import { StrikeChips, StrikeFigure } from '@features/strikes';
import { getSignatureStrike, getStrike } from '@features/strikes/domain';
import { Text } from '@shared/components';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { wrapChips } from '../domain/chip-layout';
import { listCalledLabels } from '../domain/display-state';
import type { SessionCombination } from '../domain/session-snapshot';

/** The screen margins, and the card's padding and border. */
const RESERVED_WIDTH = 66;
const COLUMN_GAP = 12;
const FINISH_BADGE_WIDTH = 70;
const MIN_THUMBNAIL_SIZE = 44;
/** The dimensions of `StrikeChips`, at the default text size. */
const CHIP = { characterWidth: 7.1, lineHeight: 18, height: 30, paddingX: 10, gap: 6 };

interface NextRoundRowProps {
  combination: SessionCombination;
  calloutStyle: CalloutStyle;
  height: number;
}

/** A combination whose chips would exceed `height` is shown as text. */
export function NextRoundRow({
  combination: { strikes, finishId },
  calloutStyle,
  height,
}: NextRoundRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasThumbnail = height >= MIN_THUMBNAIL_SIZE;
  const thumbnailWidth = hasThumbnail ? height + COLUMN_GAP : 0;
  const badgeWidth = finishId ? FINISH_BADGE_WIDTH * fontScale + COLUMN_GAP : 0;
  const chipRows = wrapChips(
    strikes.map(getStrike).map(({ label, number }) => (number ? `${number} ${label}` : label)),
    { ...CHIP, characterWidth: CHIP.characterWidth * fontScale },
    width - RESERVED_WIDTH - thumbnailWidth - badgeWidth,
  );
  const chipsHeight = chipRows.length * (CHIP.height * fontScale + CHIP.gap) - CHIP.gap;
  const textLineCount = Math.max(1, Math.floor(height / (CHIP.lineHeight * fontScale)));

  return (
    <View className="flex-row items-center" style={{ minHeight: height, gap: COLUMN_GAP }}>
      {hasThumbnail && (
        <View className="rounded-2xl bg-control-background p-1">
          <StrikeFigure
            strikeCode={getSignatureStrike(strikes)}
            size={height - 8}
            backgroundColor="controlBackground"
          />
        </View>
      )}
      <View className="flex-1">
        {chipsHeight <= height ? (
          <StrikeChips strikeCodes={strikes} />
        ) : (
          <Text variant="chip" numberOfLines={textLineCount} maxFontSizeMultiplier={1.5}>
            {listCalledLabels(strikes, calloutStyle).join(', ')}
          </Text>
        )}
      </View>
      {finishId && <FinishBadge />}
    </View>
  );
}
