import { Text } from '@shared/components';
import { formatDuration } from '@shared/format';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

interface TotalFooterProps extends PropsWithChildren {
  totalSec: number;
  /** Replaces the word "Total" under the duration. */
  caption?: string;
}

/** A workout's total duration beside the screen's primary action, which is `children`. */
export function TotalFooter({ totalSec, caption, children }: TotalFooterProps): ReactNode {
  const total = formatDuration(totalSec);
  const label = caption ? `Total: ${total}, ${caption}` : `Total: ${total}`;

  return (
    <View className="flex-row items-center gap-4">
      <View accessible role="group" aria-label={label} className="min-w-[76px]">
        <Text variant="stat">{total}</Text>
        <Text variant="secondary" maxFontSizeMultiplier={1.3}>
          {caption ?? 'Total'}
        </Text>
      </View>
      <View className="flex-1">{children}</View>
    </View>
  );
}
