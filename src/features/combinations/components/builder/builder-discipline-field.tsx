import { type Discipline, DISCIPLINE_LABELS, DISCIPLINES } from '@core/training';
import { getStrike } from '@features/strikes/domain';
import { ConfirmSheet, PillGroup } from '@shared/components';
import { formatList } from '@shared/format';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { type CombinationFormValues, listDisallowedItems } from '../../domain';
import type { SequenceEditor } from '../../hooks/use-sequence-editor';

/** Asks before a change of discipline removes strikes from the sequence. */
export function BuilderDisciplineField({ editor }: { editor: SequenceEditor }): ReactNode {
  const { field } = useController<CombinationFormValues, 'discipline'>({ name: 'discipline' });
  const [pendingDiscipline, setPendingDiscipline] = useState<Discipline | null>(null);
  const { sequence, setSequence } = editor;
  const disallowedItems = listDisallowedItems(sequence, pendingDiscipline ?? field.value);
  const disallowedLabels = uniq(disallowedItems.map(({ code }) => getStrike(code).label));

  function requestDiscipline(discipline: Discipline): void {
    if (listDisallowedItems(sequence, discipline).length > 0) setPendingDiscipline(discipline);
    else field.onChange(discipline);
  }

  function confirmDiscipline(): void {
    field.onChange(pendingDiscipline);
    setSequence(difference(sequence, disallowedItems));
  }

  return (
    <>
      <PillGroup
        label="Discipline"
        isScrollable
        options={DISCIPLINES}
        optionLabels={DISCIPLINE_LABELS}
        value={field.value}
        onChange={requestDiscipline}
      />
      {pendingDiscipline && (
        <ConfirmSheet
          title={`Switch to ${DISCIPLINE_LABELS[pendingDiscipline]}?`}
          message={`Strikes that ${DISCIPLINE_LABELS[pendingDiscipline]} doesn’t use will leave your sequence: ${formatList(disallowedLabels)}.`}
          confirmLabel="Switch and remove"
          onConfirm={confirmDiscipline}
          onClose={() => setPendingDiscipline(null)}
        />
      )}
    </>
  );
}
