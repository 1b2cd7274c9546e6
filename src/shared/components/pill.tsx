import type { ReactNode } from 'react';

import { Pressable } from './pressable';
import { Text } from './text';

interface PillProps {
  label: string;
  isSelected: boolean;
  /** `radio` within a single-choice group, `checkbox` for an independent toggle. */
  role: 'radio' | 'checkbox';
  onPress: () => void;
}

export function Pill({ label, isSelected, role, onPress }: PillProps): ReactNode {
  const stateClass = isSelected ? 'border-text bg-text' : 'border-border';

  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 justify-center"
    >
      <Text
        variant="chip"
        color={isSelected ? 'background' : 'text'}
        className={`min-w-11 overflow-hidden rounded-[19px] border px-3.5 py-[9px] text-center ${stateClass}`}
      >
        {label}
      </Text>
    </Pressable>
  );
}
