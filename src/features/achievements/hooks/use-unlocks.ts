import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import { useQuery } from '@tanstack/react-query';

import { type AchievementUnlock, listUnlocks } from '../achievement-repository';

export function useUnlocks(): AchievementUnlock[] {
  const { database } = useServices();
  const { data = [] } = useQuery({
    queryKey: [...QUERY_KEYS.history, 'achievementUnlocks'],
    queryFn: () => listUnlocks(database),
  });
  return data;
}
