import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FittedTitle } from './fitted-title';
import { Text } from './text';

const MAX_FULL_SIZE_LENGTH = 26;

interface ScreenTitleProps {
  title: string;
  subtitle?: string | null;
}

/** A long title is set smaller, so that a 40-character name does not fill a small screen. */
export function ScreenTitle({ title, subtitle }: ScreenTitleProps): ReactNode {
  return (
    <View className="gap-1">
      <FittedTitle title={title} maxFontSize={title.length > MAX_FULL_SIZE_LENGTH ? 32 : 44} />
      {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
    </View>
  );
}
