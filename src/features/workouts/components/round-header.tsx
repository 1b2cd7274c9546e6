import { Text } from '@shared/components';
import { formatCount } from '@shared/format';
import { useIsLargeText } from '@shared/hooks';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

interface RoundHeaderProps {
  roundIndex: number;
  theme: string | null;
  combinationCount: number;
}

/** `children` are shown at the end of the row. */
export function RoundHeader({
  roundIndex,
  theme,
  combinationCount,
  children,
}: PropsWithChildren<RoundHeaderProps>): ReactNode {
  const isLargeText = useIsLargeText();
  const countLabel =
    combinationCount > 0 ? formatCount(combinationCount, 'combination') : 'Nothing to call yet';

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className={isLargeText ? 'w-full' : 'flex-1'}>
        <Text variant="heading" role="heading">
          Round {roundIndex + 1}
        </Text>
        <Text variant="secondary">{theme ?? countLabel}</Text>
      </View>
      {children}
    </View>
  );
}
