import { createPressable } from '@gluestack-ui/core/pressable/creator';
import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface PressableProps extends Omit<NativePressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

interface PressableRootProps extends PressableProps {
  /** Interaction states that gluestack passes to the root. */
  states?: { active: boolean };
}

function PressableRoot({ states, style, ...props }: PressableRootProps): ReactNode {
  const pressedStyle = { opacity: 0.75, transform: [{ scale: useReducedMotion() ? 1 : 0.98 }] };

  return (
    <NativePressable role="button" style={[style, states?.active && pressedStyle]} {...props} />
  );
}

/** The base of every touch target: a button role by default, and feedback while pressed. */
export const Pressable = createPressable({ Root: PressableRoot });
