import type { TabParamList } from '@core/routes';
import { FONT_FAMILIES, useThemeColors } from '@core/theme';
import { CampScreen } from '@features/camp';
import { LibraryScreen } from '@features/combinations';
import { FinishesScreen } from '@features/finishes';
import { MeScreen } from '@features/profile';
import { TrainScreen } from '@features/train';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Icon } from '@shared/components';
import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import Timer from 'lucide-react-native/icons/timer';
import User from 'lucide-react-native/icons/user';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_ICONS = { Train: Timer, Library: Layers, Finishes: Zap, Camp: Flag, Me: User };

export function TabNavigator(): ReactNode {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        // The bar has a fixed height. iOS shows an enlarged label on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: FONT_FAMILIES.strong, fontWeight: 'normal', fontSize: 11 },
        tabBarStyle: { height: 60 + insets.bottom, paddingTop: 4 },
        tabBarIcon: ({ focused }) => (
          <Icon
            icon={TAB_ICONS[route.name]}
            size={24}
            color={focused ? 'accent' : 'textSecondary'}
          />
        ),
      })}
    >
      <Tab.Screen name="Train" component={TrainScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Finishes" component={FinishesScreen} />
      <Tab.Screen name="Camp" component={CampScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
