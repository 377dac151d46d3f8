import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { NotchedTabBar } from '@/components/ui/NotchedTabBar';
import { QuickActionsSheet } from '@/src/features/quick-actions/presentation/QuickActionsSheet';
import type { StringKey } from '@/src/infrastructure/localization/keys';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { TabRoutes } from '@/src/infrastructure/navigation/routes';

import { guardScreen } from './guardScreen';
import { tabScreens } from './screens';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS: { name: keyof TabRoutes; title: StringKey; icon: IconName }[] = [
  { name: 'Vault', title: 'shell.tabs.vault', icon: 'shield-car' },
  { name: 'Maintenance', title: 'shell.tabs.maintenance', icon: 'wrench' },
  { name: 'Accidents', title: 'shell.tabs.accidents', icon: 'car-emergency' },
  { name: 'Settings', title: 'shell.tabs.settings', icon: 'cog' },
];

export function TabNavigator() {
  const { t } = useLocalizer();
  const [actionsOpen, setActionsOpen] = useState(false);
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={guardScreen}
        tabBar={(bar) => <NotchedTabBar {...bar} onCentrePress={() => setActionsOpen(true)} />}
      >
        {TABS.map(({ name, title, icon }) => (
          <Tab.Screen
            key={name}
            name={name}
            getComponent={tabScreens[name].load}
            options={{
              title: t(title),
              tabBarIcon: ({ color, size }) => <Icon name={icon} color={color} size={size} />,
            }}
          />
        ))}
      </Tab.Navigator>
      {actionsOpen && <QuickActionsSheet onClose={() => setActionsOpen(false)} />}
    </>
  );
}
