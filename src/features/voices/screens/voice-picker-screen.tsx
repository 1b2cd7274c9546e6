import { Button, Notice, QueryView, SkeletonList, StackScreen, Text } from '@shared/components';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { VoiceFallbackNotice } from '../components/voice-fallback-notice';
import { VoiceList } from '../components/voice-list';
import { listVoiceOptions } from '../domain/voice-options';
import { useLocalVoices, useVoiceCatalog } from '../hooks/use-voice-lists';

export function VoicePickerScreen(): ReactNode {
  const localVoicesQuery = useLocalVoices();
  const catalog = useVoiceCatalog();

  return (
    <StackScreen title="Trainer voice" subtitle="Pick who calls your rounds.">
      <VoiceFallbackNotice />
      <QueryView query={localVoicesQuery}>
        {(localVoices) => <VoiceList voices={listVoiceOptions(localVoices, catalog.data ?? [])} />}
      </QueryView>
      {catalog.isPending && <SkeletonList rowCount={2} />}
      {catalog.isError && (
        <Notice
          tone="warning"
          icon={CloudOff}
          title="Can’t get more voices right now"
          message="Check your connection. The voices on this phone still work."
        >
          <Button
            label="Try again"
            icon={RotateCw}
            variant="secondary"
            size="small"
            isBusy={catalog.isFetching}
            onPress={() => void catalog.refetch()}
          />
        </Notice>
      )}
      <Text variant="secondary" className="px-4 text-center">
        Trainer voices are computer-generated. Once downloaded, they work offline.
      </Text>
    </StackScreen>
  );
}
