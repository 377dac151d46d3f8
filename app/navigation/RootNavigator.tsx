import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { Deferred } from '@/components/ui/Deferred';
import type { StackParams } from '@/src/infrastructure/navigation/routes';
import { useRouteMemory } from '@/src/infrastructure/navigation/useRouteMemory';
import { navigationTheme } from '@/src/infrastructure/theme/navigationTheme';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

import { BackgroundTasks } from '../BackgroundTasks';
import { guardScreen } from './guardScreen';
import { stackScreens } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator() {
  const theme = useTheme();
  const memory = useRouteMemory();
  return (
    <NavigationContainer
      theme={navigationTheme(theme)}
      documentTitle={{ enabled: false }}
      onStateChange={memory.noteNavigation}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {stackScreens.map(({ name, load, holdsSwipe }) => (
          <Stack.Screen key={name} name={name} getComponent={load} options={{ gestureEnabled: !holdsSwipe }} />
        ))}
      </Stack.Navigator>
      <Deferred>
        <BackgroundTasks />
      </Deferred>
    </NavigationContainer>
  );
}
