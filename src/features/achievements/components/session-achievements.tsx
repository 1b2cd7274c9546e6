import { Card, Text } from '@shared/components';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ACHIEVEMENTS } from '../domain';
import { useUnlocks } from '../hooks/use-unlocks';
import { AchievementBadge } from './achievement-badge';

/** One card for each achievement that the session unlocked. */
export function SessionAchievements({ sessionId }: { sessionId: string }): ReactNode {
  const unlockedIds = useUnlocks()
    .filter((unlock) => unlock.sessionId === sessionId)
    .map((unlock) => unlock.achievementId);

  return ACHIEVEMENTS.filter(({ id }) => unlockedIds.includes(id)).map(
    ({ id, badge, title, message }) => (
      <Card key={id} accessible className="flex-row items-center border-phase-ready">
        <AchievementBadge badge={badge} isUnlocked />
        <View className="flex-1">
          <Text variant="label" color="phaseReady">
            Achievement unlocked
          </Text>
          <Text variant="heading">{title}</Text>
          <Text variant="secondary">{message}</Text>
        </View>
      </Card>
    ),
  );
}
