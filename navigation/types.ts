import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Category } from 'core/bank/types';

export type TabRoutes = {
  Today: undefined;
  Library: undefined;
  Lobby: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Study: undefined;
  EditPlan: undefined;
  About: undefined;
  Category: { category: Category };
  Item: { itemId: string };
  Topics: undefined;
  MicrophoneCheck: undefined;
  ExamRoom: undefined;
  Result: { examId: string };
  Paywall: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- likewise
    interface RootParamList extends StackRoutes {}
  }
}
