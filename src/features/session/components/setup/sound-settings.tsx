import { useCombinationPreview } from '@features/playback';
import type { StrikeCode } from '@features/strikes/domain';
import { EncouragementRow, VoiceRow } from '@features/voices';
import { IconCircle, ListRow, RowGroup } from '@shared/components';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';

const DEFAULT_SAMPLE_STRIKES = ['jab', 'cross'];

interface SoundSettingsProps {
  /** The combination that the volume check plays. */
  sampleStrikes: readonly StrikeCode[] | undefined;
  tempo: number;
  encouragement: boolean;
  onChangeEncouragement: (encouragement: boolean) => void;
}

export function SoundSettings({
  sampleStrikes = DEFAULT_SAMPLE_STRIKES,
  tempo,
  encouragement,
  onChangeEncouragement,
}: SoundSettingsProps): ReactNode {
  const { isPlaying, togglePreview } = useCombinationPreview(sampleStrikes, {
    hasBell: true,
    tempo,
  });

  return (
    <RowGroup>
      <ListRow
        icon={Volume2}
        title="Volume check"
        subtitle={isPlaying ? 'Set your volume now' : 'A combination and the bell'}
        accessory={
          <IconCircle
            icon={isPlaying ? Square : Play}
            size={40}
            color="background"
            backgroundColor="text"
          />
        }
        onPress={togglePreview}
      />
      <VoiceRow />
      <EncouragementRow value={encouragement} onChange={onChangeEncouragement} />
    </RowGroup>
  );
}
