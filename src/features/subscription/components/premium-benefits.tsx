import { Icon, Text } from '@shared/components';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const BENEFITS = [
  { icon: Timer, headline: 'Every workout', detail: 'at all three levels' },
  { icon: Shuffle, headline: 'Generated rounds', detail: 'for your focus' },
  { icon: Zap, headline: 'Real fight finishes', detail: 'to train' },
  { icon: Layers, headline: 'Your own', detail: 'workouts and combos' },
  { icon: Flag, headline: 'Training camps', detail: 'of nine sessions' },
];

export function PremiumBenefits({ isUnlocked = false }: { isUnlocked?: boolean }): ReactNode {
  return (
    <View role="list" aria-label="What Premium unlocks" className="gap-3">
      {BENEFITS.map(({ icon, headline, detail }) => (
        <View key={headline} role="listitem" className="flex-row items-center gap-3">
          <Icon icon={isUnlocked ? Check : icon} color={isUnlocked ? 'phaseRest' : 'accent'} />
          <Text color="textSecondary" className="flex-1 leading-[20px]">
            <Text variant="strong">{headline}</Text> {detail}
          </Text>
        </View>
      ))}
    </View>
  );
}
