import { DISCIPLINE_LABELS, DISCIPLINES } from '@core/training';
import { AchievementGrid } from '@features/achievements';
import { useSettings, useUpdateSettings } from '@features/settings';
import { PillGroup, QueryView, TabScreen, Text } from '@shared/components';
import type { ReactNode } from 'react';

import { CampPlan } from '../components/camp-plan';
import { CampProgressCard } from '../components/camp-progress-card';
import { useCampProgress } from '../hooks/use-camp-progress';

export function CampScreen(): ReactNode {
  const { campDiscipline } = useSettings();
  const updateSettings = useUpdateSettings();
  const progressQuery = useCampProgress(campDiscipline);

  return (
    <TabScreen title="Camp">
      <PillGroup
        label="Discipline"
        isScrollable
        options={DISCIPLINES}
        optionLabels={DISCIPLINE_LABELS}
        value={campDiscipline}
        onChange={(discipline) => updateSettings({ campDiscipline: discipline })}
      />
      <QueryView query={progressQuery}>
        {(progress) => (
          <>
            <CampProgressCard progress={progress} />
            <CampPlan sessions={progress.sessions} />
            <Text variant="heading" role="heading" className="pt-2">
              Achievements
            </Text>
            <AchievementGrid discipline={campDiscipline} />
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}
