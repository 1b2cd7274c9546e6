import type { Discipline } from '@core/training';
import { Card, Text } from '@shared/components';
import { useIsLargeText } from '@shared/hooks';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ACHIEVEMENTS } from '../domain';
import { useUnlocks } from '../hooks/use-unlocks';
import { AchievementBadge } from './achievement-badge';

/** Shows a discipline's camp achievements or, for `null`, those for rounds and streaks. */
export function AchievementGrid({ discipline }: { discipline: Discipline | null }): ReactNode {
  const unlockedIds = useUnlocks().map((unlock) => unlock.achievementId);
  const widthClass = useIsLargeText() ? 'w-1/2' : 'w-1/3';
  const achievements = ACHIEVEMENTS.filter((achievement) => achievement.discipline === discipline);

  return (
    <Card className="flex-row flex-wrap gap-0 gap-y-4 px-1">
      {achievements.map(({ id, badge, title, rule }) => {
        const isUnlocked = unlockedIds.includes(id);
        return (
          <View
            key={id}
            accessible
            role="group"
            aria-label={`${title}: ${isUnlocked ? 'unlocked' : 'locked'}. ${rule}`}
            className={`items-center px-1 ${widthClass}`}
          >
            <AchievementBadge badge={badge} isUnlocked={isUnlocked} />
            <Text
              variant="chip"
              color={isUnlocked ? 'text' : 'textSecondary'}
              className="pt-2 text-center"
            >
              {title}
            </Text>
            <Text variant="secondary" className="text-center text-[12px] leading-[16px]">
              {rule}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
