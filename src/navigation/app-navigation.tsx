import { useThemeColors } from '@core/theme';
import { SessionRecovery } from '@features/session';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { RootNavigator } from './root-navigator';

export function AppNavigation(): ReactNode {
  const { accent, background, card, text, border } = useThemeColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { primary: accent, notification: accent, background, card, text, border };

  return (
    <NavigationContainer theme={{ ...baseTheme, colors }}>
      <RootNavigator />
      <SessionRecovery />
    </NavigationContainer>
  );
}
