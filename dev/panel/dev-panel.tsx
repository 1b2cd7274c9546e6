import { ThemeProvider } from '@core/theme';
import { Button, Screen, Text } from '@shared/components';
import { type ReactNode, useCallback, useState } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AudioControls, DataControls, DeviceControls, StoreControls } from './panel-sections';
import { usePanelShortcut } from './use-panel-shortcut';

export function DevPanel(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  usePanelShortcut(useCallback(() => setIsOpen(true), []));

  if (!isOpen) return null;

  return (
    <Modal onRequestClose={() => setIsOpen(false)}>
      <SafeAreaProvider>
        <ThemeProvider>
          <Screen footer={<Button label="Close" onPress={() => setIsOpen(false)} />}>
            <Text variant="title" role="heading">
              Dev panel
            </Text>
            <StoreControls />
            <DeviceControls />
            <AudioControls />
            <DataControls />
          </Screen>
        </ThemeProvider>
      </SafeAreaProvider>
    </Modal>
  );
}
