import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabRoutes = {
  Solve: undefined;
  Calculator: { expression?: string } | undefined;
  Study: undefined;
  History: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Crop: undefined;
  Problems: undefined;
  TypedProblem: undefined;
  EditReading: undefined;
  Solving: undefined;
  /** `answer` overrides the setting that starts a solution hidden. */
  Solution: { id: string; answer?: 'shown' };
  /** `note` is that of a chip's task, where one is chosen. */
  Graph: { id: string; note?: string };
  TryIt: { id: string; note?: string };
  Paywall: undefined;
  Settings: undefined;
  Quiz: { id: string };
  Deck: { id: string };
  CheatSheet: { id: string };
};

export type StackPageProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

export type TabPageProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<StackRoutes>
>;

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
