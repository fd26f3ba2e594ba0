import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CrashBoundary } from '../components/CrashBoundary';
import { CalculatorPage } from '../pages/calculator/CalculatorPage';
import { HistoryPage } from '../pages/history/HistoryPage';
import { SolvePage } from '../pages/solve/SolvePage';
import { StudyPage } from '../pages/study/StudyPage';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** `getComponent` and Metro's inline requires leave a page's code unrun until it is opened. */
export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Solve" getComponent={() => SolvePage} />
      <Tab.Screen name="Calculator" getComponent={() => CalculatorPage} />
      <Tab.Screen name="Study" getComponent={() => StudyPage} />
      <Tab.Screen name="History" getComponent={() => HistoryPage} />
    </Tab.Navigator>
  );
}
