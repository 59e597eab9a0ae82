import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { AreQueriesEnabledContext } from '../data';
import { IsAboveTabBarContext } from '../ui';
import { TabBar, TABS } from './tab-bar';

/** Pauses the queries of a hidden tab. The selected tab keeps them under a pushed screen, so that Back shows fresh rows. */
function TabScreen({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  return <AreQueriesEnabledContext value={isSelected}>{children}</AreQueriesEnabledContext>;
}

export function TabsLayout() {
  return (
    <IsAboveTabBarContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <TabScreen routeKey={route.key}>{children}</TabScreen>}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </IsAboveTabBarContext>
  );
}
