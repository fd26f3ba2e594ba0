import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { PaywallPage } from '../pages/PaywallPage';
import { SettingsPage } from '../pages/SettingsPage';
import { CheatSheetPage } from '../pages/study/CheatSheetPage';
import { DeckPage } from '../pages/study/DeckPage';
import { QuizPage } from '../pages/study/QuizPage';
import { colors } from '../theme';
import { links } from './links';
import { PageFrame } from './PageFrame';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<StackRoutes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };

export function Navigation({ initialState }: { initialState?: InitialState }): ReactElement {
  return (
    <NavigationContainer
      theme={THEME}
      linking={links}
      initialState={initialState}
      documentTitle={{
        formatter: (options, route) => `${options?.title ?? route?.name} · Algebra Photo Solver`,
      }}
    >
      <Stack.Navigator
        screenLayout={({ children }) => <PageFrame>{children}</PageFrame>}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Paywall" getComponent={() => PaywallPage} options={{ title: 'Premium' }} />
        <Stack.Screen name="Settings" getComponent={() => SettingsPage} />
        <Stack.Screen name="Quiz" getComponent={() => QuizPage} />
        <Stack.Screen name="Deck" getComponent={() => DeckPage} options={{ title: 'Flashcards' }} />
        <Stack.Screen
          name="CheatSheet"
          getComponent={() => CheatSheetPage}
          options={{ title: 'Cheat sheet' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
