import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

const MAX_FULL_SIZE_LENGTH = 26;

interface ScreenTitleProps {
  title: string;
  subtitle?: string | null;
}

/** A long title is set smaller, so that a 40-character name does not fill a small screen. */
export function ScreenTitle({ title, subtitle }: ScreenTitleProps): ReactNode {
  const sizeClass = title.length > MAX_FULL_SIZE_LENGTH ? 'text-[32px] leading-[36px]' : '';

  return (
    <View className="gap-1">
      <Text variant="title" role="heading" className={sizeClass}>
        {title}
      </Text>
      {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
    </View>
  );
}
