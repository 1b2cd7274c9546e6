import type { ColorToken } from '@core/theme';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/use-announcement';
import { Card } from './card';
import { IconCircle } from './icon';
import { Text } from './text';

export const NOTICE_TONES = {
  info: { icon: Info, color: 'text' },
  success: { icon: Check, color: 'phaseRest' },
  warning: { icon: TriangleAlert, color: 'phaseReady' },
  error: { icon: CircleAlert, color: 'error' },
} satisfies Record<string, { icon: LucideIcon; color: ColorToken }>;

export interface NoticeProps {
  title: string;
  message?: string;
  tone?: keyof typeof NOTICE_TONES;
  icon?: LucideIcon;
}

/** An inline message card. `children` are its actions. */
export function Notice({
  title,
  message,
  tone = 'info',
  icon,
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  const isAlert = tone !== 'info';
  useAnnouncement(isAlert ? title : undefined);

  return (
    <Card>
      <View accessible role={isAlert ? 'alert' : undefined} className="flex-row items-center gap-3">
        <IconCircle icon={icon ?? NOTICE_TONES[tone].icon} color={NOTICE_TONES[tone].color} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{title}</Text>
          {message ? <Text variant="secondary">{message}</Text> : null}
        </View>
      </View>
      {children}
    </Card>
  );
}
