import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Figure, type PoseName } from '../figure';
import { Text } from './text';

/** Below this window height, a full-size figure would push the message out of view. */
const MIN_FULL_FIGURE_HEIGHT = 700;

interface EmptyStateProps {
  title: string;
  message: string;
  pose?: PoseName;
}

/** `children` are the actions that lead out of the state. */
export function EmptyState({
  title,
  message,
  pose = 'guard',
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const isCompact = useWindowDimensions().height < MIN_FULL_FIGURE_HEIGHT;

  return (
    <View className="grow items-center justify-center gap-2 px-4 pb-4">
      <Figure pose={pose} size={isCompact ? 88 : 156} />
      <Text variant="heading" role="heading" className="pt-2 text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="max-w-[300px] text-center">
        {message}
      </Text>
      <View className="w-full max-w-[260px] gap-2 pt-3">{children}</View>
    </View>
  );
}
