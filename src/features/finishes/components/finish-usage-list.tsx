import { useAppNavigation } from '@core/routes';
import { formatCompatibleDisciplines, formatRoundList } from '@features/workouts/domain';
import { ListRow, QueryView, RowGroup, Section } from '@shared/components';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactNode } from 'react';

import type { Finish } from '../domain';
import { useFinishUsages } from '../hooks/use-finish-usages';

export function FinishUsageList({ finish }: { finish: Finish }): ReactNode {
  const navigation = useAppNavigation();
  const usagesQuery = useFinishUsages(finish);

  return (
    <Section label="In your workouts">
      <QueryView query={usagesQuery}>
        {(usages) => (
          <RowGroup>
            {usages.length === 0 && (
              <ListRow
                icon={Bookmark}
                title="Not imported yet"
                subtitle={`It fits ${formatCompatibleDisciplines(finish.discipline)} workouts.`}
              />
            )}
            {usages.map(({ workout, roundIndexes }) => (
              <ListRow
                key={workout.id}
                icon={BookmarkCheck}
                title={workout.name}
                subtitle={`In ${formatRoundList(roundIndexes)}`}
                onPress={() => navigation.navigate('PreSession', { workoutId: workout.id })}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
