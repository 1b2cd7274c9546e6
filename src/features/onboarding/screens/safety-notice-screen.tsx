import { StackScreen } from '@shared/components';
import { Figure } from '@shared/figure';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SafetyPoints } from '../components/safety-points';

export function SafetyNoticeScreen(): ReactNode {
  return (
    <StackScreen title="Safety notice" subtitle="Three things that hold for every session.">
      <SafetyPoints />
      <View className="grow items-center justify-center">
        <Figure pose="guard" size={200} />
      </View>
    </StackScreen>
  );
}
