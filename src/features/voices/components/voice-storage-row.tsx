import { Button, ConfirmSheet, IconButton, SegmentedProgress, Text } from '@shared/components';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { VoiceOption } from '../domain/voice-options';
import { useRemoveVoice } from '../hooks/use-remove-voice';
import type { DownloadTask } from '../hooks/use-voice-download';

const ROW_CLASS = 'flex-row flex-wrap items-center gap-2 border-t border-border pt-3';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(1)} MB`;
}

function getStorageStatus({ pack, download }: VoiceOption): string {
  if (!pack) return 'Not downloaded';
  return download ? 'New version' : 'On this phone';
}

export function DownloadProgressRow({ task }: { task: DownloadTask }): ReactNode {
  const { name, size } = task.voice;
  const receivedBytes = Math.min(useStore(task.receivedBytes), size);

  return (
    <View className={ROW_CLASS}>
      <View className="flex-1 gap-1.5 pr-2">
        <Text variant="secondary">{`${formatMegabytes(receivedBytes)} of ${formatMegabytes(size)}`}</Text>
        <SegmentedProgress
          label={`Downloading ${name}`}
          segmentCount={1}
          filledCount={receivedBytes / size}
        />
      </View>
      <Button
        label="Cancel"
        aria-label={`Cancel downloading ${name}`}
        variant="outline"
        size="small"
        onPress={() => task.controller.abort()}
      />
    </View>
  );
}

interface VoiceStorageRowProps {
  voice: VoiceOption;
  onDownload: () => void;
}

/** Renders nothing for the bundled voice. */
export function VoiceStorageRow({ voice, onDownload }: VoiceStorageRowProps): ReactNode {
  const removeVoice = useRemoveVoice();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  if (voice.size === undefined) return null;

  const downloadLabel = voice.pack ? 'Update' : 'Download';

  return (
    <View className={ROW_CLASS}>
      <View accessible className="grow">
        <Text variant="chip">{getStorageStatus(voice)}</Text>
        <Text variant="secondary">{formatMegabytes(voice.size)}</Text>
      </View>
      {voice.download && (
        <Button
          label={downloadLabel}
          aria-label={`${downloadLabel} ${voice.name}`}
          icon={Download}
          variant="secondary"
          size="small"
          onPress={onDownload}
        />
      )}
      {voice.pack && (
        <IconButton
          icon={Trash}
          label={`Remove ${voice.name}`}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {isConfirmingRemoval && (
        <ConfirmSheet
          title={`Remove ${voice.name}?`}
          message="This takes the voice off your phone. You can download it again when you’re online."
          confirmLabel="Remove voice"
          onConfirm={() => removeVoice(voice.id)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </View>
  );
}
