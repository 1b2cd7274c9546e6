import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Icon } from './icon';

/** Decorative: the enclosing control has the radio role and state. */
export function RadioMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon icon={CircleCheck} size={24} color="accent" />
  ) : (
    <Icon icon={Circle} size={24} color="textSecondary" />
  );
}
