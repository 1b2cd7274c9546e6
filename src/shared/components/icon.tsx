import { type ColorToken, useThemeColors } from '@core/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps): ReactNode {
  const colors = useThemeColors();

  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}

interface IconCircleProps extends IconProps {
  backgroundColor?: ColorToken;
}

export function IconCircle({
  size = 44,
  backgroundColor = 'controlBackground',
  ...iconProps
}: IconCircleProps): ReactNode {
  const colors = useThemeColors();

  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[backgroundColor] }}
    >
      <Icon size={Math.round(size * 0.46)} {...iconProps} />
    </View>
  );
}
