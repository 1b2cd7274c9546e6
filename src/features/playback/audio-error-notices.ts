import type { NoticeProps } from '@shared/components';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import VolumeX from 'lucide-react-native/icons/volume-x';

import type { AudioErrorReason } from './domain/playback-state';

export const AUDIO_ERROR_NOTICES: Record<AudioErrorReason, NoticeProps> = {
  playerError: {
    tone: 'error',
    icon: VolumeX,
    title: 'The voice couldn’t play',
    message: 'A call or another app may be using your speaker.',
  },
  storageFull: {
    tone: 'error',
    icon: HardDrive,
    title: 'No room for the voice',
    message: 'Your phone’s storage is full. Free some space to hear the calls.',
  },
};
