import type { ColorToken } from '@core/theme';
import { Text } from '@shared/components';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';

import type { ChipLayout } from '../../domain/chip-layout';

type ChipState = 'done' | 'active' | 'upcoming';

const ACTIVE_SCALE = 1.04;
const BORDER_WIDTH = 1;
const CHIP_STYLES: Record<ChipState, { className: string; textColor: ColorToken }> = {
  done: { className: 'border-text/20', textColor: 'textSecondary' },
  active: { className: 'border-accent bg-accent', textColor: 'onAccent' },
  upcoming: { className: 'border-control-background bg-control-background', textColor: 'text' },
};

interface SessionChipProps {
  label: string | undefined;
  state: ChipState;
  layout: ChipLayout;
}

function SessionChip({ label, state, layout }: SessionChipProps): ReactNode {
  const { fontSize, chipHeight, paddingX } = layout;
  const scale = !useReducedMotion() && state === 'active' ? ACTIVE_SCALE : 1;
  // Only the scale is animated: a color transition would lag behind the voice.
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale, { duration: 120 }) }],
  }));

  return (
    <Animated.View style={[{ flexShrink: 1 }, scaleStyle]}>
      <View
        accessible
        role="listitem"
        aria-label={`${label}, ${state}`}
        className={`items-center justify-center ${CHIP_STYLES[state].className}`}
        style={{
          height: chipHeight,
          paddingHorizontal: paddingX - BORDER_WIDTH,
          borderWidth: BORDER_WIDTH,
          borderRadius: chipHeight * 0.27,
        }}
      >
        <Text
          variant="heading"
          color={CHIP_STYLES[state].textColor}
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {label}
        </Text>
      </View>
    </Animated.View>
  );
}

interface SessionChipsProps {
  labels: readonly string[];
  layout: ChipLayout;
  activeIndex: number | null;
  doneCount: number;
}

export function SessionChips({
  labels,
  layout,
  activeIndex,
  doneCount,
}: SessionChipsProps): ReactNode {
  function getChipState(strikeIndex: number): ChipState {
    if (strikeIndex === activeIndex) return 'active';
    return strikeIndex < doneCount ? 'done' : 'upcoming';
  }

  return (
    <View role="list" aria-label="Current combination" style={{ gap: layout.gap }}>
      {layout.rows.map((strikeIndexes, rowIndex) => (
        <View key={rowIndex} className="flex-row justify-center" style={{ gap: layout.gap }}>
          {strikeIndexes.map((strikeIndex) => (
            <SessionChip
              key={strikeIndex}
              label={labels[strikeIndex]}
              state={getChipState(strikeIndex)}
              layout={layout}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
