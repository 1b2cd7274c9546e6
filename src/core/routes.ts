import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Train: undefined;
  Library: undefined;
  Finishes: undefined;
  Camp: undefined;
  Me: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PreSession: { workoutId: string };
  Session: undefined;
  Summary: { sessionId: string };
  History: undefined;
  HistoryDetail: { sessionId: string };
  Generator: undefined;
  GeneratorPreview: { workoutId: string };
  MyWorkouts: undefined;
  WorkoutEditor: { workoutId: string } | undefined;
  AddToWorkout: { combinationId: string };
  CombinationDetail: { combinationId: string };
  CombinationBuilder: { combinationId: string } | undefined;
  FinishDetail: { finishId: string };
  Paywall: undefined;
  SignIn: undefined;
  VoicePicker: undefined;
  Reminders: undefined;
  SafetyNotice: undefined;
  Credits: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}
