import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks';
import { Icon } from './icon';
import { NOTICE_TONES } from './notice';
import { Text } from './text';

interface InlineAlertProps {
  /** `undefined` renders nothing. */
  message: string | undefined;
  tone?: 'error' | 'warning';
}

/** A message beside the field or action that it is about. */
export function InlineAlert({ message, tone = 'error' }: InlineAlertProps): ReactNode {
  const { icon, color } = NOTICE_TONES[tone];
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View accessible role="alert" className="flex-row items-center gap-1.5">
      <Icon icon={icon} size={16} color={color} />
      <Text variant="secondary" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
