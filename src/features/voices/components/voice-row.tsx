import { useAppNavigation } from '@core/routes';
import { ListRow } from '@shared/components';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactNode } from 'react';

import { useActiveVoice } from '../hooks/use-active-voice';

export function VoiceRow(): ReactNode {
  const navigation = useAppNavigation();
  const { data: activeVoice, isError } = useActiveVoice();

  return (
    <ListRow
      icon={MicVocal}
      title="Trainer voice"
      subtitle={activeVoice?.pack.name ?? (isError ? 'Couldn’t be loaded' : 'Loading…')}
      onPress={() => navigation.navigate('VoicePicker')}
    />
  );
}
