import { type ColorToken, useThemeColors } from '@core/theme';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { Text } from './text';

const getButtonClass = tva({
  base: 'flex-row items-center justify-center gap-2 py-1.5',
  variants: {
    variant: {
      primary: 'bg-accent',
      secondary: 'bg-control-background',
      inverse: 'bg-text',
      onAccent: 'bg-on-accent',
      outline: 'border border-border',
      plain: '',
      destructive: 'bg-error',
    },
    size: {
      small: 'min-h-11 rounded-full px-4',
      medium: 'min-h-14 rounded-[18px] px-4',
      glove: 'min-h-20 rounded-3xl px-5',
    },
    isDimmed: { true: 'opacity-40' },
  },
});

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  inverse: 'background',
  onAccent: 'text',
  outline: 'text',
  plain: 'text',
  destructive: 'background',
} satisfies Record<string, ColorToken>;

const CONTENT_SIZES = {
  small: { iconSize: 16, labelClass: 'text-[13px] leading-[18px]' },
  medium: { iconSize: 20, labelClass: 'text-[16px] leading-[22px]' },
  glove: { iconSize: 24, labelClass: 'text-[19px] leading-[24px]' },
};

export interface ButtonProps extends PressableProps {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof CONTENT_COLORS;
  size?: keyof typeof CONTENT_SIZES;
  /** Replaces the icon with a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  isBusy = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactNode {
  const colors = useThemeColors();
  const contentColor = CONTENT_COLORS[variant];
  const { iconSize, labelClass } = CONTENT_SIZES[size];

  return (
    <Pressable
      className={getButtonClass({ variant, size, isDimmed: Boolean(disabled), class: className })}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isBusy && icon && <Icon icon={icon} size={iconSize} color={contentColor} />}
      <Text variant="strong" color={contentColor} className={`shrink text-center ${labelClass}`}>
        {label}
      </Text>
    </Pressable>
  );
}
