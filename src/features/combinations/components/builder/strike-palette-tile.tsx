import type { Discipline } from '@core/training';
import { StrikeFigure } from '@features/strikes';
import { getJapaneseName, type Strike } from '@features/strikes/domain';
import { PressableCard, Text } from '@shared/components';
import { memo, type ReactNode } from 'react';

interface TileContentProps {
  strike: Strike;
  discipline: Discipline;
}

/** Memoized, so that a selection does not redraw every figure in the palette. */
const TileContent = memo(function TileContent({ strike, discipline }: TileContentProps): ReactNode {
  const japaneseName = getJapaneseName(strike, discipline);

  return (
    <>
      <StrikeFigure strikeCode={strike.code} size={80} backgroundColor="card" />
      <Text variant="chip" className="text-center text-[12px] leading-[16px]">
        {strike.label}
      </Text>
      {japaneseName !== undefined && (
        <Text variant="secondary" className="text-center text-[11px] leading-[14px]">
          {japaneseName}
        </Text>
      )}
    </>
  );
});

interface StrikePaletteTileProps extends TileContentProps {
  selectionCount: number;
  onPress: () => void;
}

export function StrikePaletteTile({
  strike,
  discipline,
  selectionCount,
  onPress,
}: StrikePaletteTileProps): ReactNode {
  const isSelected = selectionCount > 0;

  return (
    <PressableCard
      aria-label={`Add ${strike.label}`}
      className={`grow items-center gap-0.5 rounded-[20px] px-0.5 py-2.5 ${isSelected ? 'border-accent' : ''}`}
      onPress={onPress}
    >
      <TileContent strike={strike} discipline={discipline} />
      {isSelected && (
        <Text variant="chip" color="accent" className="absolute left-2.5 top-2">
          ×{selectionCount}
        </Text>
      )}
    </PressableCard>
  );
}
