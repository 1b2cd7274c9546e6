import { FinishBadge } from '@features/combinations';
import type { CalloutStyle } from '@features/settings/domain';
import { StrikeChips, StrikeThumbnail } from '@features/strikes';
import { getSignatureStrike, getStrike } from '@features/strikes/domain';
import { Text } from '@shared/components';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { wrapChips } from '../domain/chip-layout';
import { listCalledLabels } from '../domain/display-state';
import type { SessionCombination } from '../domain/session-snapshot';

/** The screen margins, the card's padding and the thumbnail. */
const RESERVED_WIDTH = 142;
const FINISH_BADGE_WIDTH = 82;
const CHIP_CHARACTER_WIDTH = 7.4;
const MAX_CHIP_ROW_COUNT = 2;

interface NextRoundRowProps {
  combination: SessionCombination;
  calloutStyle: CalloutStyle;
  /** One line of text, for a short screen. */
  isCompact: boolean;
}

/** A row of fixed height. A combination whose chips would exceed it is shown as text. */
export function NextRoundRow({
  combination: { strikes, finishId },
  calloutStyle,
  isCompact,
}: NextRoundRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const chipRows = wrapChips(
    strikes.map(getStrike).map(({ label, number }) => (number ? `${number} ${label}` : label)),
    { characterWidth: CHIP_CHARACTER_WIDTH * fontScale, paddingX: 10, gap: 6 },
    width - RESERVED_WIDTH - (finishId ? FINISH_BADGE_WIDTH * fontScale : 0),
  );

  return (
    <View className={`flex-row items-center gap-3 ${isCompact ? 'min-h-6' : 'min-h-[66px]'}`}>
      {!isCompact && <StrikeThumbnail strikeCode={getSignatureStrike(strikes)} />}
      <View className="flex-1">
        {isCompact || chipRows.length > MAX_CHIP_ROW_COUNT ? (
          <Text variant="chip" numberOfLines={isCompact ? 1 : 3} maxFontSizeMultiplier={1.3}>
            {listCalledLabels(strikes, calloutStyle).join(', ')}
          </Text>
        ) : (
          <StrikeChips strikeCodes={strikes} />
        )}
      </View>
      {finishId && <FinishBadge />}
    </View>
  );
}
