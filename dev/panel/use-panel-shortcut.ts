import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Binds `openPanel` to F2 in a browser, and to an item of Expo's developer menu on a phone. */
export function usePanelShortcut(openPanel: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'web') {
      void registerDevMenuItems([
        { name: 'Roundcall dev panel', callback: openPanel, shouldCollapse: true },
      ]);
      return;
    }
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === 'F2') openPanel();
    }
    addEventListener('keydown', handleKeyDown);
    return () => removeEventListener('keydown', handleKeyDown);
  }, [openPanel]);
}
