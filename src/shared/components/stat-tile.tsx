import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../hooks';
import { Card, PressableCard } from './card';
import { Text } from './text';

interface StatTileProps {
  value: string;
  label: string;
  onPress?: () => void;
  className?: string;
}

/** A large value over its label. With large text, a `StatRow` wraps after two tiles. */
export function StatTile({ value, label, onPress, className = '' }: StatTileProps): ReactNode {
  const isLargeText = useIsLargeText();
  const tileProps = {
    className: `shrink grow basis-[56px] gap-0 rounded-[20px] py-3 pl-3 pr-1 ${className}`,
    style: isLargeText && ({ minWidth: '40%' } as const),
    'aria-label': `${label}: ${value}`,
    children: (
      <>
        <Text
          variant="stat"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="max-[359px]:text-[26px]"
        >
          {value}
        </Text>
        <Text variant="secondary">{label}</Text>
      </>
    ),
  };

  return onPress ? (
    <PressableCard {...tileProps} onPress={onPress} />
  ) : (
    <Card accessible role="group" {...tileProps} />
  );
}

export function StatRow({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-2 max-[359px]:gap-1">{children}</View>;
}
