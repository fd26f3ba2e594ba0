import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { SolvePage } from '../pages/solve/SolvePage';
import { PageFrame } from './PageFrame';
import { later } from './pageLoader';
import { TAB_BAR_POSITION } from './platform';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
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
      <Tab.Screen name="History" getComponent={later('History')} />
    </Tab.Navigator>
  );
}
