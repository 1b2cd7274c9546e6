import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import kebabCase from 'lodash/kebabCase';
import { vars } from 'nativewind';
import { createContext, type PropsWithChildren, type ReactNode, use, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import { COLORS_BY_SCHEME, type ThemeColors } from './colors';

/** Converts `#FF5A36` to `255 90 54`, the form that Tailwind's opacity modifiers need. */
function formatRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

function createColorVariables(colors: ThemeColors): ReturnType<typeof vars> {
  const entries = Object.entries(colors).map(
    ([token, hexColor]) => [`--color-${kebabCase(token)}`, formatRgbChannels(hexColor)] as const,
  );
  return vars(Object.fromEntries(entries));
}

const ThemeColorsContext = createContext<ThemeColors>(COLORS_BY_SCHEME.dark);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colors = COLORS_BY_SCHEME[useColorScheme() === 'dark' ? 'dark' : 'light'];

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <ThemeColorsContext value={colors}>
      <StatusBar style="auto" />
      <View className="flex-1 bg-background" style={createColorVariables(colors)}>
        {children}
      </View>
    </ThemeColorsContext>
  );
}

/** Returns color values for props that accept no Tailwind class, such as SVG fills. */
export function useThemeColors(): ThemeColors {
  return use(ThemeColorsContext);
}
