import { Text } from '@shared/components';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

interface RoundHeaderProps {
  roundIndex: number;
  subtitle: string;
}

/** `children` are shown at the end of the row. */
export function RoundHeader({
  roundIndex,
  subtitle,
  children,
}: PropsWithChildren<RoundHeaderProps>): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="heading" role="heading">
          Round {roundIndex + 1}
        </Text>
        <Text variant="secondary">{subtitle}</Text>
      </View>
      {children}
    </View>
  );
}
