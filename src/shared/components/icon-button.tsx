import type { ColorToken } from '@core/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { IconCircle } from './icon';
import { Pressable, type PressableProps } from './pressable';

interface IconButtonProps extends PressableProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  color?: ColorToken;
  backgroundColor?: ColorToken;
}

export function IconButton({
  icon,
  label,
  color,
  backgroundColor,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Pressable aria-label={label} className={props.disabled ? 'opacity-40' : ''} {...props}>
      <IconCircle icon={icon} color={color} backgroundColor={backgroundColor} />
    </Pressable>
  );
}
