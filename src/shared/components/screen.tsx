import { useAppNavigation } from '@core/routes';
import { type ColorToken, useThemeColors } from '@core/theme';
import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFooterInset } from '../hooks';
import { IconButton } from './icon-button';
import { ScreenTitle } from './screen-title';
import { Text } from './text';

const SCREEN_MARGIN = 16;

interface ScreenProps extends PropsWithChildren {
  /** Pinned below the status bar. */
  header?: ReactNode;
  /** Pinned above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Pass `false` when the content holds its own list, or must not scroll. */
  isScrollable?: boolean;
  /** Tints the top of the screen. */
  gradientColor?: ColorToken;
  hasTabBar?: boolean;
}

/** Handles safe areas, the keyboard, the 16 pt margins and the 12 pt gap between children. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  gradientColor,
  hasTabBar = false,
  children,
}: ScreenProps): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const footerInset = useFooterInset();
  const contentBottomInset = footer || hasTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      {gradientColor && (
        <LinearGradient
          colors={[colors[gradientColor], colors.background]}
          locations={[0, 0.5]}
          style={[StyleSheet.absoluteFill, { opacity: 0.25 }]}
        />
      )}
      <View className="px-4" style={{ paddingTop: insets.top + 8 }}>
        {header}
      </View>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
          <View
            className="grow gap-3 px-4"
            style={{ paddingBottom: contentBottomInset + SCREEN_MARGIN }}
          >
            {children}
          </View>
        </ScrollView>
      ) : (
        <View className="flex-1 gap-3 px-4" style={{ paddingBottom: contentBottomInset }}>
          {children}
        </View>
      )}
      {footer ? (
        <View
          className={`gap-2 px-4 pt-3 ${isScrollable ? 'border-t border-border' : ''}`}
          style={{ paddingBottom: footerInset }}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

interface TitledScreenProps extends Omit<ScreenProps, 'header' | 'hasTabBar'> {
  title?: string;
  /** Shown in the top right corner. */
  accessory?: ReactNode;
}

export function TabScreen({
  title,
  accessory,
  children,
  ...screenProps
}: TitledScreenProps): ReactNode {
  return (
    <Screen hasTabBar {...screenProps}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="title" role="heading">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </Screen>
  );
}

export function StackScreen({
  title,
  subtitle,
  accessory,
  children,
  ...screenProps
}: TitledScreenProps & { subtitle?: string }): ReactNode {
  const navigation = useAppNavigation();
  const header = (
    <View className="flex-row items-center justify-between gap-3 pb-2">
      <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
      {accessory}
    </View>
  );

  return (
    <Screen header={header} {...screenProps}>
      {title ? <ScreenTitle title={title} subtitle={subtitle} /> : null}
      {children}
    </Screen>
  );
}
