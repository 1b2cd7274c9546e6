import { useAppNavigation } from '@core/routes';
import { ConfirmSheet, IconButton } from '@shared/components';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { type Combination, formatDeletionWarning } from '../domain';
import { useDeleteCombination } from '../hooks/use-combination-mutations';
import { useUsageLookup } from '../hooks/use-usage-lookup';

export function DeleteCombinationButton({ combination }: { combination: Combination }): ReactNode {
  const navigation = useAppNavigation();
  const usageLookup = useUsageLookup();
  const deletion = useDeleteCombination(() => navigation.goBack());

  return (
    <>
      <IconButton
        icon={Trash}
        label="Delete combination"
        disabled={deletion.isPending}
        onPress={() => usageLookup.mutate(combination.id)}
      />
      {usageLookup.data && (
        <ConfirmSheet
          title="Delete combination?"
          message={formatDeletionWarning(combination.name, usageLookup.data)}
          confirmLabel="Delete"
          onConfirm={() => deletion.mutate(combination.id)}
          onClose={usageLookup.reset}
        />
      )}
    </>
  );
}
