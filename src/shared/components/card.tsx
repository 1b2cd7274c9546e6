import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Pressable, type PressableProps } from './pressable';

const getCardClass = tva({ base: 'gap-3 rounded-3xl border border-border bg-card p-4' });

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={getCardClass({ class: className })} {...props} />;
}

export function PressableCard({ className, ...props }: PressableProps): ReactNode {
  return <Pressable className={getCardClass({ class: className })} {...props} />;
}
