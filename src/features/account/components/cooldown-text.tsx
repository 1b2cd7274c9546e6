import { Text } from '@shared/components';
import { formatDuration } from '@shared/format';
import type { ReactNode } from 'react';

interface CooldownTextProps {
  /** The action that becomes available, such as "Resend". */
  actionLabel: string;
  remainingSec: number;
}

export function CooldownText({ actionLabel, remainingSec }: CooldownTextProps): ReactNode {
  return (
    <Text
      variant="chip"
      color="textSecondary"
      className="text-center"
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {`${actionLabel} in ${formatDuration(remainingSec)}`}
    </Text>
  );
}
