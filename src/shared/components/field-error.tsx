import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/use-announcement';
import { Icon } from './icon';
import { Text } from './text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View accessible role="alert" className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} size={16} color="error" />
      <Text variant="secondary" color="error" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
