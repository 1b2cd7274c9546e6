import { useSettings } from '@features/settings';
import { Text } from '@shared/components';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTechniqueNote, type Strike } from '../domain';

interface TechniqueNoteProps {
  strike: Strike;
  variant?: 'body' | 'secondary';
}

/** The strike's two lines of technique, worded for the athlete's stance. */
export function TechniqueNote({ strike, variant = 'body' }: TechniqueNoteProps): ReactNode {
  const [instruction, reminder] = getTechniqueNote(strike, useSettings().stance);

  return (
    <View className="gap-1">
      <Text variant={variant} color="text">
        {instruction}
      </Text>
      <Text variant={variant} color="textSecondary">
        {reminder}
      </Text>
    </View>
  );
}
