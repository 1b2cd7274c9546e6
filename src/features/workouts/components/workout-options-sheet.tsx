import { PremiumLock } from '@features/subscription';
import { ListRow, RowGroup, Sheet } from '@shared/components';
import { type PromptCallbacks, usePromptSheet } from '@shared/hooks';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { formatWorkoutLength, type Workout } from '../domain';

export type WorkoutAction = 'edit' | 'duplicate' | 'delete';

interface WorkoutOptionsSheetProps extends PromptCallbacks<WorkoutAction> {
  workout: Workout;
}

export function WorkoutOptionsSheet({
  workout,
  ...callbacks
}: WorkoutOptionsSheetProps): ReactNode {
  const { sheetProps, confirmValue } = usePromptSheet(callbacks);

  return (
    <Sheet {...sheetProps} title={workout.name} subtitle={formatWorkoutLength(workout)}>
      <RowGroup>
        <ListRow
          icon={Pencil}
          title="Edit"
          accessory={<PremiumLock />}
          onPress={() => confirmValue('edit')}
        />
        <ListRow
          icon={Copy}
          title="Duplicate"
          accessory={<PremiumLock />}
          onPress={() => confirmValue('duplicate')}
        />
        <ListRow
          icon={Trash}
          title="Delete"
          accessory={false}
          onPress={() => confirmValue('delete')}
        />
      </RowGroup>
    </Sheet>
  );
}
