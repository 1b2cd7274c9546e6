import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Figure, type PoseName } from '../figure';
import { Text } from './text';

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
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <Figure pose={pose} size={156} />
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
