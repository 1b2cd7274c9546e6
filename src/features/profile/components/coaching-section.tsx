import { useSettings, useUpdateSettings } from '@features/settings';
import { VoiceRow } from '@features/voices';
import { RowGroup, Section, SwitchRow } from '@shared/components';
import Footprints from 'lucide-react-native/icons/footprints';
import Hash from 'lucide-react-native/icons/hash';
import Megaphone from 'lucide-react-native/icons/megaphone';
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
        <SwitchRow
          icon={Megaphone}
          title="Encouragement"
          subtitle="Short tips between calls"
          value={settings.encouragement}
          onChange={(encouragement) => updateSettings({ encouragement })}
        />
        <View>
          <ListRow
            icon={Hash}
            title="Callouts"
            subtitle={CALLOUT_EXAMPLES[settings.calloutStyle]}
          />
          <View className="pb-2.5 pl-8">
            <PillGroup
              label="Callouts"
              options={['names', 'numbers']}
              optionLabels={{ names: 'Names', numbers: 'Numbers' }}
              value={settings.calloutStyle}
              onChange={(calloutStyle) => updateSettings({ calloutStyle })}
            />
          </View>
        </View>
        <View>
          <ListRow
            icon={Footprints}
            title="Stance"
            subtitle={STANCE_DESCRIPTIONS[settings.stance]}
          />
          <View className="pb-2.5 pl-8">
            <PillGroup
              label="Stance"
              options={['orthodox', 'southpaw']}
              optionLabels={{ orthodox: 'Orthodox', southpaw: 'Southpaw' }}
              value={settings.stance}
              onChange={(stance) => updateSettings({ stance })}
            />
          </View>
        </View>
      </RowGroup>
    </Section>
  );
}
