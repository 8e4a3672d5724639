import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { PROJECT_TABS, ProjectTabBar, TAB_BAR_HEIGHT } from '@/components/hub/ProjectTabBar';
import { TabBarHeightContext } from '@/components/ui/screen/layout';

export const unstable_settings = { anchor: 'index' };

export default function ProjectTabsLayout(): ReactElement {
  return (
    <TabBarHeightContext value={TAB_BAR_HEIGHT}>
      <Tabs
        backBehavior="initialRoute"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <ProjectTabBar {...props} />}
      >
        {PROJECT_TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </TabBarHeightContext>
  );
}
