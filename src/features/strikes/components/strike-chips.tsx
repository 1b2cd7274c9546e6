import { Pressable, Text } from '@shared/components';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getStrike, type StrikeCode } from '../domain';

interface StrikeChipProps {
  label: string;
  number?: number;
  isActive?: boolean;
  numberOfLines?: number;
}

export function StrikeChip({
  label,
  number,
  isActive = false,
  numberOfLines,
}: StrikeChipProps): ReactNode {
  return (
    <View
      className={`rounded-[10px] px-2.5 py-1.5 ${isActive ? 'bg-accent' : 'bg-control-background'}`}
    >
      <Text variant="chip" color={isActive ? 'onAccent' : 'text'} numberOfLines={numberOfLines}>
        {number && (
          <Text variant="chip" color={isActive ? 'onAccent' : 'textSecondary'}>
            {number}{' '}
          </Text>
        )}
        {label}
      </Text>
    </View>
  );
}

interface StrikeChipsProps {
  strikeCodes: readonly StrikeCode[];
  activeIndex?: number | null;
  onPressStrike?: (strikeCode: StrikeCode) => void;
}

export function StrikeChips({
  strikeCodes,
  activeIndex,
  onPressStrike,
}: StrikeChipsProps): ReactNode {
  return (
    <View className={`flex-row flex-wrap ${onPressStrike ? 'gap-x-1.5' : 'gap-1.5'}`}>
      {strikeCodes.map(getStrike).map(({ code, label, number }, strikeIndex) => {
        const chip = (
          <StrikeChip
            key={strikeIndex}
            label={label}
            number={number}
            isActive={strikeIndex === activeIndex}
          />
        );
        if (!onPressStrike) return chip;
        return (
          <Pressable
            key={strikeIndex}
            aria-label={label}
            className="min-h-11 justify-center"
            onPress={() => onPressStrike(code)}
          >
            {chip}
          </Pressable>
        );
      })}
    </View>
  );
}
