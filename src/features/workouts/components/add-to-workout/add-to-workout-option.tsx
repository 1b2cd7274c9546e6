import { Card, Pressable, RadioMark, Text } from '@shared/components';
import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

/** Leaves part of the previous option in view after scrolling. */
const SCROLL_MARGIN = 40;

export interface AddToWorkoutOptionProps {
  title: string;
  subtitle: string;
  isSelected: boolean;
  onSelect: () => void;
  /** Called once after a press has expanded the option, with the offset that shows all of it. */
  onScrollRequest: (y: number) => void;
}

/** A radio card that expands to show `children` while it is selected. */
export function AddToWorkoutOption({
  title,
  subtitle,
  isSelected,
  onSelect,
  onScrollRequest,
  children,
}: PropsWithChildren<AddToWorkoutOptionProps>): ReactNode {
  const isScrollPendingRef = useRef(false);

  function handlePress(): void {
    if (isSelected) return;
    isScrollPendingRef.current = true;
    onSelect();
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (!isScrollPendingRef.current) return;
    isScrollPendingRef.current = false;
    onScrollRequest(Math.max(nativeEvent.layout.y - SCROLL_MARGIN, 0));
  }

  return (
    <Card className={`gap-0 p-0 ${isSelected ? 'border-accent' : ''}`} onLayout={handleLayout}>
      <Pressable
        role="radio"
        aria-checked={isSelected}
        aria-label={`${title}, ${subtitle}`}
        className="flex-row items-center gap-3 px-4 py-3.5"
        onPress={handlePress}
      >
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{title}</Text>
          <Text variant="secondary">{subtitle}</Text>
        </View>
        <RadioMark isSelected={isSelected} />
      </Pressable>
      {isSelected && <View className="px-4 pb-4">{children}</View>}
    </Card>
  );
}
