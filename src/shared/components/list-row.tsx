import { useThemeColors } from '@core/theme';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Card } from './card';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const ROW_CLASS = 'min-h-[60px] flex-row items-center gap-3 py-2.5';

interface RowContentProps {
  icon?: LucideIcon;
  title: string;
  subtitle?: string;
}

function RowContent({ icon, title, subtitle }: RowContentProps): ReactNode {
  return (
    <>
      {icon && <Icon icon={icon} color="textSecondary" />}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Replaces the chevron. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ accessory, onPress, ...contentProps }: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View className={ROW_CLASS}>
        <RowContent {...contentProps} />
        {accessory}
      </View>
    );
  }

  return (
    <Pressable className={ROW_CLASS} onPress={onPress}>
      <RowContent {...contentProps} />
      {accessory ?? <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </Pressable>
  );
}

/** Replaces a `ListRow` while its action runs. */
export function BusyRow(props: RowContentProps): ReactNode {
  const colors = useThemeColors();
  return (
    <ListRow
      {...props}
      accessory={<ActivityIndicator aria-hidden color={colors.textSecondary} />}
    />
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it can be toggled in gloves. */
export function SwitchRow({ value, onChange, ...contentProps }: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 20 : 0, { duration: 150 }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-checked={value}
      className={ROW_CLASS}
      onPress={() => onChange(!value)}
    >
      <RowContent {...contentProps} />
      <View
        className={`w-[52px] items-start rounded-full p-1 ${value ? 'bg-accent' : 'bg-border'}`}
      >
        <Animated.View style={thumbStyle}>
          <View
            className={`h-6 w-6 rounded-full ${value ? 'bg-on-accent' : 'bg-text-secondary'}`}
          />
        </Animated.View>
      </View>
    </Pressable>
  );
}

/** A card that separates its rows with hairlines. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card className="gap-0 py-1">
      {Children.map(Children.toArray(children), (row, rowIndex) => (
        <View className={rowIndex > 0 ? 'border-t border-border' : ''}>{row}</View>
      ))}
    </Card>
  );
}
