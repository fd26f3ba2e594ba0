import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, type ReactElement } from 'react';
import { guardTap } from '../components/TapGuard';
import { CropPage } from '../pages/crop/CropPage';
import { SolvingPage } from '../pages/solving/SolvingPage';
import { colors } from '../theme';
import { links } from './links';
import { PageFrame } from './PageFrame';
import { later } from './pageLoader';
import { STACK_OPTIONS } from './platform';
import type { StackRoutes } from './routes';
import { followAttempts, navigationRef } from './solveFlow';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<StackRoutes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };

export function Navigation({ initialState }: { initialState?: InitialState }): ReactElement {
  useEffect(() => followAttempts(), []);
  return (
    <NavigationContainer
      ref={navigationRef}
      onStateChange={guardTap}
      theme={THEME}
      linking={links}
      initialState={initialState}
      documentTitle={{
        formatter: (options, route) => `${options?.title ?? route?.name} · Algebra Photo Solver`,
      }}
    >
      <Stack.Navigator
        screenLayout={({ children }) => <PageFrame>{children}</PageFrame>}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, ...STACK_OPTIONS }}
      >
        <Stack.Screen name="Tabs" component={Tabs} options={{ title: 'Solve' }} />
        {/* A swipe from the edge would take the frame's corner away from the student. */}
        <Stack.Screen name="Crop" getComponent={() => CropPage} options={{ gestureEnabled: false }} />
        <Stack.Screen
          name="TypedProblem"
          getComponent={later('TypedProblem')}
          options={{ title: 'Type a problem' }}
        />
        <Stack.Screen
          name="EditReading"
          getComponent={later('TypedProblem')}
          options={{ title: 'Edit the problem' }}
        />
        <Stack.Screen name="Problems" getComponent={later('Problems')} options={{ title: 'Tap a problem' }} />
        <Stack.Screen name="Solving" getComponent={() => SolvingPage} />
        <Stack.Screen name="Solution" getComponent={later('Solution')} />
        <Stack.Screen name="Graph" getComponent={later('Graph')} options={{ gestureEnabled: false }} />
        <Stack.Screen name="TryIt" getComponent={later('TryIt')} options={{ title: 'Try it myself' }} />
        <Stack.Screen name="Paywall" getComponent={later('Paywall')} options={{ title: 'Premium' }} />
        <Stack.Screen name="Settings" getComponent={later('Settings')} />
        <Stack.Screen name="Quiz" getComponent={later('Quiz')} />
        <Stack.Screen name="Deck" getComponent={later('Deck')} options={{ title: 'Flashcards' }} />
        <Stack.Screen
          name="CheatSheet"
          getComponent={later('CheatSheet')}
          options={{ title: 'Cheat sheet' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
