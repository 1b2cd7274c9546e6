import type { Discipline } from '@core/training';
import { Icon, Pressable, Sheet } from '@shared/components';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { formatStrikeDetails, getStrike, type StrikeCode } from '../domain';
import { AnimatedStrikeFigure } from './strike-figure';
import { TechniqueNote } from './technique-note';

interface StrikeSheetProps {
  /** `null` closes the sheet. */
  strikeCode: StrikeCode | null;
  /** Karate adds the strike's Japanese name. */
  discipline?: Discipline;
  onClose: () => void;
}

export function StrikeSheet({ strikeCode, discipline, onClose }: StrikeSheetProps): ReactNode {
  const [replayCount, setReplayCount] = useState(0);
  // The last strike stays visible while the sheet closes.
  const [visibleCode, setVisibleCode] = useState(strikeCode);
  if (strikeCode && strikeCode !== visibleCode) setVisibleCode(strikeCode);
  if (!visibleCode) return null;

  const strike = getStrike(visibleCode);

  return (
    <Sheet
      isOpen={strikeCode !== null}
      title={strike.label}
      subtitle={formatStrikeDetails(strike, discipline)}
      onClose={onClose}
    >
      <Pressable
        aria-label="Replay the movement"
        className="items-center rounded-3xl bg-control-background py-3"
        onPress={() => setReplayCount(replayCount + 1)}
      >
        <AnimatedStrikeFigure
          strikeCode={visibleCode}
          animationKey={replayCount}
          size={208}
          backgroundColor="controlBackground"
        />
        <View className="absolute right-4 top-4">
          <Icon icon={RotateCw} size={18} color="textSecondary" />
        </View>
      </Pressable>
      <TechniqueNote strike={strike} />
    </Sheet>
  );
}
