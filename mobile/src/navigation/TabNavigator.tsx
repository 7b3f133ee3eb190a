import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { FinanceScreen } from '../features/finance/FinanceScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { InvoicesScreen } from '../features/invoices/InvoicesScreen';
import { PracticesScreen } from '../features/practices/PracticesScreen';
import { ShiftsScreen } from '../features/shifts/ShiftsScreen';
import { useAccount } from '../store';
import { useIsWide } from '../ui';
import { RefreshContext } from '../ui/layout/contentContext';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParams } from './routes';
import { Sidebar } from './Sidebar';
import { TabLayer } from './TabLayer';

const Tab = createBottomTabNavigator<TabParams>();

function TabBar({ state, navigation }: BottomTabBarProps) {
  const Bar = useIsWide() ? Sidebar : FloatingTabBar;
  // Without `merge`, navigating clears the tab's params, which hold its view, filters and selection.
  const selectTab = useCallback((name: string) => navigation.navigate(name, undefined, { merge: true }), [navigation]);
  return <Bar selectedName={state.routeNames[state.index]} onSelect={selectTab} />;
}

export function TabNavigator() {
  const isWide = useIsWide();
  const { engine } = useAccount();
  const refreshAccount = useCallback(() => engine.syncNow(), [engine]);
  return (
    <RefreshContext value={refreshAccount}>
      <Tab.Navigator
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
        tabBar={props => <TabBar {...props} />}
        screenLayout={({ children }) => <TabLayer>{children}</TabLayer>}
        screenOptions={{
          headerShown: false,
          freezeOnBlur: true,
          // In browsers, `TabLayer` decides when a tab mounts.
          lazy: Platform.OS !== 'web',
          tabBarPosition: isWide ? 'left' : 'bottom',
        }}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Shifts" component={ShiftsScreen} />
        <Tab.Screen name="Practices" component={PracticesScreen} />
        <Tab.Screen name="Invoices" component={InvoicesScreen} />
        <Tab.Screen name="Finance" component={FinanceScreen} />
      </Tab.Navigator>
    </RefreshContext>
  );
}
