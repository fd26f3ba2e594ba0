import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { SolvePage } from '../pages/solve/SolvePage';
import { useHistory } from '../stores/history';
import { PageFrame } from './PageFrame';
import { later } from './pageLoader';
import { TAB_BAR_POSITION } from './platform';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** Long enough for a page to slide in. */
const SETTLING_MS = 500;

/** History's first rows are slow to start, so they are drawn out of sight soon after there are any. */
function useIsHistoryDrawnAhead(): boolean {
  const hasSolves = useHistory((history) => history.solves.length > 0);
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    if (!hasSolves) return;
    const timer = setTimeout(() => startTransition(() => setIsDrawn(true)), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [hasSolves]);
  return isDrawn;
}

export function Tabs(): ReactElement {
  const isHistoryDrawnAhead = useIsHistoryDrawnAhead();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <PageFrame>{children}</PageFrame>}
      screenOptions={{ headerShown: false, tabBarPosition: TAB_BAR_POSITION }}
    >
      <Tab.Screen name="Solve" getComponent={() => SolvePage} />
      <Tab.Screen name="Calculator" getComponent={later('Calculator')} />
      <Tab.Screen name="Study" getComponent={later('Study')} />
      <Tab.Screen name="History" getComponent={later('History')} options={{ lazy: !isHistoryDrawnAhead }} />
    </Tab.Navigator>
  );
}
