import { createNavigationContainerRef, NavigationContainer, StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

import { LockContext } from '@/src/features/lock/presentation/hooks/useLock';
import { useStopQuery } from '@/src/features/traffic-stop/application/stopApi';
import { trafficStopScreens } from '@/src/features/traffic-stop/presentation/routes';
import { DeviceContext, useDevice } from '@/src/infrastructure/device/DeviceContext';

import { renderInKit, settle, tap } from './components/renderInKit';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@/src/features/traffic-stop/application/stopApi', () => ({ useStopQuery: jest.fn() }));
jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const StopScreen = trafficStopScreens.TrafficStop.load();
const Blank = () => null;
const LICENSE = { id: 'license', seriesId: 'license', type: 'license', vehicleId: null, number: 'W5550172' };

async function openStop(documents = [LICENSE]) {
  useStopQuery.mockReturnValue({ data: { papers: { vehicle: null, documents, images: [] } } });
  const lock = { authenticate: jest.fn(async () => false), lockNow: jest.fn() };
  const navigation = createNavigationContainerRef();
  renderInKit(
    <LockContext value={lock}>
      <NavigationContainer ref={navigation} initialState={{ routes: [{ name: 'Tabs' }, { name: 'TrafficStop' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Blank} />
          <Stack.Screen name="DocumentForm" component={Blank} />
          <Stack.Screen name="TrafficStop" component={AwakeStop} />
        </Stack.Navigator>
      </NavigationContainer>
    </LockContext>,
  );
  await settle();
  return { lock, navigation };
}

const display = { keepAwake: () => () => {} };
const AwakeStop = (props) => (
  <DeviceContext value={{ ...useDevice(), display }}>
    <StopScreen {...props} />
  </DeviceContext>
);

test.each([
  ['Back', (navigation) => navigation.goBack()],
  ['a swipe back', (navigation) => navigation.dispatch(StackActions.pop())],
  ['a reset', (navigation) => navigation.reset({ routes: [{ name: 'Tabs' }] })],
])('%s leaves a stop only after authentication', async (_, leave) => {
  const { lock, navigation } = await openStop();
  await act(async () => leave(navigation));
  expect(lock.authenticate).toHaveBeenCalledTimes(1);
  expect(navigation.getCurrentRoute().name).toBe('TrafficStop');

  lock.authenticate.mockResolvedValue(true);
  await act(async () => leave(navigation));
  expect(navigation.getCurrentRoute().name).toBe('Tabs');
  expect(lock.lockNow).not.toHaveBeenCalled();
});

test('the way back from a card that throws asks for authentication too', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { lock, navigation } = await openStop([{ ...LICENSE, expiresOn: 'no day' }]);
  await tap('Go back');
  expect(navigation.getCurrentRoute().name).toBe('TrafficStop');

  lock.authenticate.mockResolvedValue(true);
  await tap('Go back');
  expect(navigation.getCurrentRoute().name).toBe('Tabs');
  logged.mockRestore();
});

test.each([
  ['a screen opened over it', (navigation) => navigation.navigate('DocumentForm')],
  ['the navigator going down', () => screen.unmount()],
])('%s locks the app', async (_, lose) => {
  const { lock, navigation } = await openStop();
  await act(async () => lose(navigation));
  expect(lock.lockNow).toHaveBeenCalledTimes(1);
});
