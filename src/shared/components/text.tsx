import { type ColorToken, useThemeColors } from '@core/theme';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  title: 'font-display text-[44px] uppercase leading-[48px]',
  stat: 'font-display text-[32px] leading-[38px]',
  heading: 'font-display text-[24px] uppercase leading-[28px]',
  body: 'font-body text-[15px] leading-[22px]',
  strong: 'font-strong text-[15px] leading-[20px]',
  secondary: 'font-body text-[13px] leading-[18px]',
  chip: 'font-strong text-[13px] leading-[18px]',
  label: 'font-strong text-[12px] uppercase leading-[16px] tracking-[1px]',
};
type TextVariant = keyof typeof VARIANT_CLASSES;

const getTextClass = tva({ variants: { variant: VARIANT_CLASSES } });
const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'label'];
export const MAX_DISPLAY_FONT_SCALE = 1.3;
const DISPLAY_VARIANTS: TextVariant[] = ['title', 'stat', 'heading'];
// iOS shrinks text until its height fits too. A fixed line height never shrinks, so a frame that
// is rounded down would leave the text at 4 pt.
const NATURAL_LINE_HEIGHT = { lineHeight: undefined };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color,
  className,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useThemeColors();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text';

  return (
    <NativeText
      className={getTextClass({ variant, class: className })}
      style={[
        { color: colors[color ?? defaultColor] },
        props.adjustsFontSizeToFit && NATURAL_LINE_HEIGHT,
        style,
      ]}
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? MAX_DISPLAY_FONT_SCALE : 2}
      {...props}
    />
  );
}
