import { FinishBadge } from '@features/combinations';
import type { CalloutStyle } from '@features/settings/domain';
import { StrikeChips, StrikeFigure } from '@features/strikes';
import { getSignatureStrike, getStrike } from '@features/strikes/domain';
import { Text } from '@shared/components';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { listCalledLabels } from '../../domain/called-labels';
import { wrapChips } from '../../domain/chip-layout';
import type { SessionCombination } from '../../domain/session-snapshot';

/** The screen margins, and the card's padding and border. */
const RESERVED_WIDTH = 66;
const COLUMN_GAP = 12;
const FINISH_BADGE = { width: 70, height: 24 };
const MAX_THUMBNAIL_SIZE = 66;
const THUMBNAIL_PADDING = 4;
const MIN_FIGURE_SIZE = 36;
/** The dimensions of `StrikeChips`, at the default text size. */
const CHIP = { characterWidth: 7.1, lineHeight: 18, height: 30, paddingX: 10, gap: 6 };

interface NextRoundRowProps {
  combination: SessionCombination;
  calloutStyle: CalloutStyle;
  maxHeight: number;
}

/** A combination whose chips would exceed `maxHeight` is shown as text. */
export function NextRoundRow({
  combination: { strikes, finishId },
  calloutStyle,
  maxHeight,
}: NextRoundRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const thumbnailSize = Math.min(maxHeight, MAX_THUMBNAIL_SIZE);
  const heightAboveBadge = thumbnailSize - FINISH_BADGE.height * fontScale;
  const isBadgeInThumbnail = finishId !== null && heightAboveBadge >= MIN_FIGURE_SIZE;
  const isBadgeTrailing = finishId !== null && !isBadgeInThumbnail;
  const figureSize = isBadgeInThumbnail ? heightAboveBadge : thumbnailSize - 2 * THUMBNAIL_PADDING;
  const hasThumbnail = figureSize >= MIN_FIGURE_SIZE;
  const thumbnailWidth = hasThumbnail ? thumbnailSize + COLUMN_GAP : 0;
  const badgeWidth = isBadgeTrailing ? FINISH_BADGE.width * fontScale + COLUMN_GAP : 0;
  const chipRows = wrapChips(
    strikes.map(getStrike).map(({ label, number }) => (number ? `${number} ${label}` : label)),
    { ...CHIP, characterWidth: CHIP.characterWidth * fontScale },
    width - RESERVED_WIDTH - thumbnailWidth - badgeWidth,
  );
  const chipsHeight = chipRows.length * (CHIP.height * fontScale + CHIP.gap) - CHIP.gap;
  const textLineCount = Math.max(1, Math.floor(maxHeight / (CHIP.lineHeight * fontScale)));

  return (
    <View className="flex-row items-center" style={{ minHeight: thumbnailSize, gap: COLUMN_GAP }}>
      {hasThumbnail && (
        <View
          className="items-center justify-center rounded-2xl bg-control-background"
          style={{ minWidth: thumbnailSize, height: thumbnailSize }}
        >
          <StrikeFigure
            strikeCode={getSignatureStrike(strikes)}
            size={figureSize}
            backgroundColor="controlBackground"
          />
          {isBadgeInThumbnail && <FinishBadge />}
        </View>
      )}
      <View className="flex-1">
        {chipsHeight <= maxHeight ? (
          <StrikeChips strikeCodes={strikes} />
        ) : (
          <Text variant="chip" numberOfLines={textLineCount} maxFontSizeMultiplier={1.5}>
            {listCalledLabels(strikes, calloutStyle).join(', ')}
          </Text>
        )}
      </View>
      {isBadgeTrailing && <FinishBadge />}
    </View>
  );
}
