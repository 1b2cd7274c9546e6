import type { Discipline } from '@core/training';
import { AnimatedStrikeFigure, StrikeChips, StrikeFigure, StrikeSheet } from '@features/strikes';
import type { StrikeCode } from '@features/strikes/domain';
import { Card, IconButton, Text } from '@shared/components';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useCombinationPreview } from '../hooks/use-combination-preview';

const FIGURE_AREA_HEIGHT = 136;
const MAX_FIGURES_PER_ROW = 4;

interface CombinationPreviewProps extends PropsWithChildren {
  strikeCodes: readonly StrikeCode[];
  discipline: Discipline;
  label?: string;
}

/**
 * A card with a figure per strike. During playback one figure throws the strikes in time with the
 * voice. `children` go under the chips.
 */
export function CombinationPreview({
  strikeCodes,
  discipline,
  label = 'Preview',
  children,
}: CombinationPreviewProps): ReactNode {
  const { isPlaying, activeIndex, togglePreview } = useCombinationPreview(strikeCodes);
  const [openStrikeCode, setOpenStrikeCode] = useState<StrikeCode | null>(null);
  const [areaWidth, setAreaWidth] = useState(0);
  const rowCount = Math.ceil(strikeCodes.length / MAX_FIGURES_PER_ROW);
  const cellWidth = Math.floor(areaWidth / Math.ceil(strikeCodes.length / rowCount));
  const figureSize = Math.min(cellWidth, FIGURE_AREA_HEIGHT / rowCount);

  return (
    <Card>
      <View className="flex-row items-center justify-between">
        <Text variant="label" color="accent" role="heading" className="shrink">
          {label}
        </Text>
        <IconButton
          icon={isPlaying ? Square : Play}
          label={isPlaying ? 'Stop preview' : 'Play preview'}
          color="background"
          backgroundColor="text"
          onPress={togglePreview}
        />
      </View>
      <View
        className="-mt-3 flex-row flex-wrap content-center justify-center"
        style={{ height: FIGURE_AREA_HEIGHT }}
        onLayout={(event) => setAreaWidth(event.nativeEvent.layout.width)}
      >
        {isPlaying ? (
          <AnimatedStrikeFigure
            strikeCode={activeIndex === null ? undefined : strikeCodes[activeIndex]}
            animationKey={activeIndex}
            size={FIGURE_AREA_HEIGHT}
            backgroundColor="card"
          />
        ) : (
          strikeCodes.map((strikeCode, strikeIndex) => (
            <View key={strikeIndex} className="items-center" style={{ width: cellWidth }}>
              <StrikeFigure strikeCode={strikeCode} size={figureSize} backgroundColor="card" />
            </View>
          ))
        )}
      </View>
      <StrikeChips
        strikeCodes={strikeCodes}
        activeIndex={activeIndex}
        onPressStrike={setOpenStrikeCode}
      />
      {children}
      <StrikeSheet
        strikeCode={openStrikeCode}
        discipline={discipline}
        onClose={() => setOpenStrikeCode(null)}
      />
    </Card>
  );
}
