import noop from 'lodash/noop';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import { Pressable } from './pressable';
import { Text } from './text';

/** Scrolls the enclosing row until the horizontal offset `rightEdge` is visible. */
export const RevealPillContext = createContext<(rightEdge: number) => void>(noop);

interface PillProps {
  label: string;
  isSelected: boolean;
  /** `radio` within a single-choice group, `checkbox` for an independent toggle. */
  role: 'radio' | 'checkbox';
  onPress: () => void;
}

export function Pill({ label, isSelected, role, onPress }: PillProps): ReactNode {
  const stateClass = isSelected ? 'border-text bg-text' : 'border-border';
  const revealPill = use(RevealPillContext);
  const [rightEdge, setRightEdge] = useState(0);

  useEffect(() => {
    if (isSelected && rightEdge > 0) revealPill(rightEdge);
  }, [isSelected, revealPill, rightEdge]);

  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      onLayout={({ nativeEvent: { layout } }) => setRightEdge(layout.x + layout.width)}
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
