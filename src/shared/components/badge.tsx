import type { ColorToken } from '@core/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorToken;
}

export function Badge({ label, icon, color = 'textSecondary' }: BadgeProps): ReactNode {
  return (
    <View className="shrink flex-row">
      <View className="shrink flex-row items-center gap-1 rounded-full bg-control-background px-2 py-1">
        {icon && <Icon icon={icon} size={12} color={color} />}
        <Text variant="chip" color={color} className="shrink text-[12px] leading-[16px]">
          {label}
        </Text>
      </View>
    </View>
  );
}
