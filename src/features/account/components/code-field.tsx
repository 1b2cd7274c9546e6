import { Section, Text } from '@shared/components';
import range from 'lodash/range';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { LOGIN_CODE_LENGTH, parseLoginCode } from '../domain';

// iOS excludes a view from hit testing, and so from the paste menu, at an opacity of 0.01 or less.
const INVISIBLE_INPUT_STYLE = { color: 'transparent', opacity: 0.02 };

interface CodeFieldProps {
  ref: Ref<TextInput>;
  code: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** One invisible input covers the digit boxes, so paste, autofill and screen readers work. */
export function CodeField({ ref, code, error, onChange }: CodeFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClass(digitIndex: number): string {
    if (isFocused && digitIndex === code.length) return 'border-text';
    return error ? 'border-error' : 'border-transparent';
  }

  return (
    <Section label="Six-digit code" error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {range(LOGIN_CODE_LENGTH).map((digitIndex) => (
            <View
              key={digitIndex}
              className={`h-16 flex-1 items-center justify-center rounded-2xl border-2 bg-control-background ${getBorderClass(digitIndex)}`}
            >
              <Text variant="stat">{code[digitIndex]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label="Six-digit code"
          value={code}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          style={[StyleSheet.absoluteFill, INVISIBLE_INPUT_STYLE]}
          onChangeText={(text) => onChange(parseLoginCode(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
    </Section>
  );
}
