import type { RootStackParamList } from '@core/routes';
import { SignInScreen } from '@features/account';
import { CombinationBuilderScreen, CombinationDetailScreen } from '@features/combinations';
import { FinishDetailScreen } from '@features/finishes';
import { GeneratorPreviewScreen, GeneratorScreen } from '@features/generator';
import { HistoryDetailScreen, HistoryScreen } from '@features/history';
import { SafetyNoticeScreen } from '@features/onboarding';
import { CreditsScreen } from '@features/profile';
import { RemindersScreen } from '@features/reminders';
import { PreSessionScreen, SessionScreen, SummaryScreen } from '@features/session';
import { PaywallScreen } from '@features/subscription';
import { VoicePickerScreen } from '@features/voices';
import { AddToWorkoutScreen, MyWorkoutsScreen, WorkoutEditorScreen } from '@features/workouts';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="PreSession" component={PreSessionScreen} />
      <Stack.Screen name="Session" component={SessionScreen} />
      <Stack.Screen name="Summary" component={SummaryScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="HistoryDetail" component={HistoryDetailScreen} />
      <Stack.Screen name="Generator" component={GeneratorScreen} />
      <Stack.Screen name="GeneratorPreview" component={GeneratorPreviewScreen} />
      <Stack.Screen name="MyWorkouts" component={MyWorkoutsScreen} />
      <Stack.Screen name="WorkoutEditor" component={WorkoutEditorScreen} />
      <Stack.Screen name="CombinationDetail" component={CombinationDetailScreen} />
      <Stack.Screen name="CombinationBuilder" component={CombinationBuilderScreen} />
      <Stack.Screen name="FinishDetail" component={FinishDetailScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="VoicePicker" component={VoicePickerScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="SafetyNotice" component={SafetyNoticeScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
      />
      <Stack.Screen
        name="AddToWorkout"
        component={AddToWorkoutScreen}
        options={{ presentation: 'transparentModal', animation: 'none' }}
      />
    </Stack.Navigator>
  );
}
