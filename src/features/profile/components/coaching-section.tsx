import { useSettings, useUpdateSettings } from '@features/settings';
import { EncouragementRow, VoiceRow } from '@features/voices';
import { RowGroup, Section } from '@shared/components';
import Footprints from 'lucide-react-native/icons/footprints';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';

import { ChoiceRow } from './choice-row';

const CALLOUT_CHOICES = {
  names: { label: 'Names', description: '“Jab, cross, lead hook”' },
  numbers: { label: 'Numbers', description: '“One, two, three”' },
};
const STANCE_CHOICES = {
  orthodox: { label: 'Orthodox', description: 'Left foot forward' },
  southpaw: { label: 'Southpaw', description: 'Right foot forward' },
};

export function CoachingSection(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Section label="Coaching">
      <RowGroup>
        <VoiceRow />
        <EncouragementRow
          value={settings.encouragement}
          onChange={(encouragement) => updateSettings({ encouragement })}
        />
        <ChoiceRow
          icon={Hash}
          title="Callouts"
          choices={CALLOUT_CHOICES}
          value={settings.calloutStyle}
          onChange={(calloutStyle) => updateSettings({ calloutStyle })}
        />
        <ChoiceRow
          icon={Footprints}
          title="Stance"
          choices={STANCE_CHOICES}
          value={settings.stance}
          onChange={(stance) => updateSettings({ stance })}
        />
      </RowGroup>
    </Section>
  );
}
