import { useSettings, useUpdateSettings } from '@features/settings';
import { PillGroup, Section } from '@shared/components';
import type { ReactNode } from 'react';

const LABEL = 'Time to glove up';
const OPTIONS_SEC = [10, 30, 60];
const OPTION_LABELS = Object.fromEntries(OPTIONS_SEC.map((seconds) => [seconds, `${seconds} s`]));

/** Sets the length of Get ready, which is remembered. */
export function GetReadyField(): ReactNode {
  const { getReadySec } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Section label={LABEL}>
      <PillGroup<number>
        label={LABEL}
        options={OPTIONS_SEC}
        optionLabels={OPTION_LABELS}
        value={getReadySec}
        onChange={(seconds) => updateSettings({ getReadySec: seconds })}
      />
    </Section>
  );
}
