import xor from 'lodash/xor';
import { type PropsWithChildren, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Pill, RevealPillContext } from './pill';

/** Shows the start of the next pill, so the row still looks scrollable. */
const REVEAL_MARGIN = 40;

interface PillRowProps {
  /** The accessible name of the group. */
  label: string;
  /** Scrolls horizontally across the 16 pt screen margins instead of wrapping. */
  isScrollable?: boolean;
}

export function PillRow({
  label,
  isScrollable = false,
  role = 'group',
  children,
}: PropsWithChildren<PillRowProps & { role?: 'group' | 'radiogroup' }>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const revealPill = useCallback(
    (rightEdge: number) =>
      scrollViewRef.current?.scrollTo({ x: Math.max(0, rightEdge + REVEAL_MARGIN - width) }),
    [width],
  );
  const row = (
    <View
      role={role}
      aria-label={label}
      className={`flex-row gap-x-1.5 ${isScrollable ? 'px-4' : 'flex-wrap'}`}
    >
      {children}
    </View>
  );
  if (!isScrollable) return row;

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
    >
      <RevealPillContext value={revealPill}>{row}</RevealPillContext>
    </ScrollView>
  );
}

interface PillOptionsProps<Option extends string | number> extends PillRowProps {
  options: readonly Option[];
  optionLabels: Record<Option, string>;
}

interface PillGroupProps<Option extends string | number> extends PillOptionsProps<Option> {
  value: Option;
  onChange: (value: Option) => void;
}

export function PillGroup<Option extends string | number>({
  options,
  optionLabels,
  value,
  onChange,
  ...rowProps
}: PillGroupProps<Option>): ReactNode {
  return (
    <PillRow role="radiogroup" {...rowProps}>
      {options.map((option) => (
        <Pill
          key={option}
          role="radio"
          label={optionLabels[option]}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </PillRow>
  );
}

interface MultiPillGroupProps<Option extends string | number> extends PillOptionsProps<Option> {
  values: readonly Option[];
  onChange: (values: Option[]) => void;
}

export function MultiPillGroup<Option extends string | number>({
  options,
  optionLabels,
  values,
  onChange,
  ...rowProps
}: MultiPillGroupProps<Option>): ReactNode {
  return (
    <PillRow {...rowProps}>
      {options.map((option) => (
        <Pill
          key={option}
          role="checkbox"
          label={optionLabels[option]}
          isSelected={values.includes(option)}
          onPress={() => onChange(xor(values, [option]))}
        />
      ))}
    </PillRow>
  );
}
