import { useThemeColors } from '@core/theme';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { Section } from './section';

const getInputClass = tva({
  base: 'min-h-[52px] rounded-2xl border border-transparent bg-control-background px-4 font-body text-[16px] outline-0',
  variants: { isInvalid: { true: 'border-error', false: 'focus:border-text-secondary' } },
});

interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  /** The accessible name. */
  label: string;
  isInvalid?: boolean;
}

export function TextInput({
  label,
  isInvalid = false,
  className,
  ...props
}: TextInputProps): ReactNode {
  const colors = useThemeColors();

  return (
    <NativeTextInput
      aria-label={label}
      className={getInputClass({ isInvalid, class: className })}
      style={{ color: colors.text }}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      {...props}
    />
  );
}

/** A text input with a visible label and its error below. */
export function TextField({ error, ...props }: TextInputProps & { error?: string }): ReactNode {
  return (
    <Section label={props.label} error={error}>
      <TextInput isInvalid={Boolean(error)} {...props} />
    </Section>
  );
}
