import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { Button, InlineAlert, Sheet, TextInput } from '@shared/components';
import { type PromptCallbacks, usePromptSheet } from '@shared/hooks';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, type KeyboardTypeOptions } from 'react-native';
import { z } from 'zod/v3';

import { TIMING_FIELDS, type TimingFieldName, timingSchema } from '../../domain';
import { TimingWheel } from './timing-wheel';

const INPUT_OPTIONS: Record<TimingFieldName, { hint: string; keyboardType: KeyboardTypeOptions }> =
  {
    rounds: { hint: 'Scroll, or type a number', keyboardType: 'number-pad' },
    workSec: { hint: 'Scroll, or type 90 or 1:30', keyboardType: 'numbers-and-punctuation' },
    restSec: { hint: 'Scroll, or type 45 or 0:45', keyboardType: 'numbers-and-punctuation' },
    tempo: { hint: 'How quickly strikes are called', keyboardType: 'decimal-pad' },
  };

interface TimingSheetProps extends PromptCallbacks<number> {
  fieldName: TimingFieldName;
  initialValue: number;
  confirmLabel: string;
}

export function TimingSheet({
  fieldName,
  initialValue,
  confirmLabel,
  ...callbacks
}: TimingSheetProps): ReactNode {
  const { label, formatValue, parseText } = TIMING_FIELDS[fieldName];
  const { hint, keyboardType } = INPUT_OPTIONS[fieldName];
  const inputSchema = z.string().transform(parseText).pipe(timingSchema.shape[fieldName]);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(z.object({ input: inputSchema })),
    defaultValues: { input: formatValue(initialValue) },
  });
  const { field, fieldState } = useController({ control, name: 'input' });
  const { sheetProps, confirmValue } = usePromptSheet(callbacks);
  // The keyboard replaces the wheel, because a small screen cannot show both.
  const [isTyping, setIsTyping] = useState(false);
  const submitInput = handleSubmit(({ input }) => confirmValue(input));

  function showWheel(): void {
    Keyboard.dismiss();
    setIsTyping(false);
  }

  return (
    <Sheet
      {...sheetProps}
      title={label}
      subtitle={hint}
      footer={<Button label={confirmLabel} onPress={() => void submitInput()} />}
    >
      <TextInput
        label={`${label} value`}
        className="min-h-16 text-center font-display text-[36px]"
        keyboardType={keyboardType}
        autoCorrect={false}
        selectTextOnFocus
        isInvalid={fieldState.invalid}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={() => setIsTyping(true)}
        onSubmitEditing={() => void submitInput()}
      />
      <InlineAlert message={fieldState.error?.message} />
      {isTyping ? (
        <Button
          label="Use the wheel"
          icon={ChevronsUpDown}
          variant="plain"
          size="small"
          onPress={showWheel}
        />
      ) : (
        <TimingWheel
          fieldName={fieldName}
          value={inputSchema.safeParse(field.value).data ?? initialValue}
          onChange={(value) => field.onChange(formatValue(value))}
        />
      )}
    </Sheet>
  );
}
