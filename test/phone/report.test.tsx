import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { emptySketch } from '@/src/features/diagrams/domain/Sketch';
import { SketchCanvas } from '@/src/features/diagrams/presentation/components/SketchCanvas';
import { PdfPreview } from '@/src/features/pdf/presentation/components/PdfPreview';

import { renderInKit, settle, tap } from './components/renderInKit';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.useFakeTimers();

function FailingView({ onError }) {
  useEffect(() => void onError(), [onError]);
  return null;
}

test('a PDF that cannot be shown can still be shared, and a sheet that fails does not count as sharing', async () => {
  const Stack = createNativeStackNavigator();
  const file = { uri: 'file:///cache/Scratch/Report.pdf', name: 'Report.pdf', size: 2_400_000 };
  const pdf = { status: 'ready', file, about: { title: 'Report', subtitle: 'Today' } };
  const onShared = jest.fn();
  const device = renderInKit(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Preview">{() => <PdfPreview pdf={pdf} onShared={onShared} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    { PdfView: FailingView },
  );
  const share = jest.fn().mockRejectedValueOnce(new Error('Another share request is being processed'));
  Object.assign(device, {
    shareSheet: { share },
    cipher: { randomId: () => 'id' },
    files: { cacheRoot: 'file:///cache', makeFolder: jest.fn(), copy: jest.fn(), remove: jest.fn() },
  });
  await settle();
  screen.getByText(/can’t be shown here/);
  screen.getByText(/2\.4 MB/);

  await tap('Share');
  screen.getByText(/Sharing didn’t open/);
  expect(onShared).not.toHaveBeenCalled();
  await tap('Share');
  expect(share).toHaveBeenLastCalledWith(expect.stringMatching(/Report\.pdf$/), {
    mimeType: 'application/pdf',
    title: 'Report',
  });
  expect(onShared).toHaveBeenCalledTimes(1);
});

test('a car follows the first finger on a scaled canvas, even when the system takes the touch away', () => {
  const car = { vehicle: 0, x: 100, y: 100, heading: 45 };
  const onChange = jest.fn();
  renderInKit(
    <SketchCanvas
      sketch={{ ...emptySketch, cars: [car] }}
      side={160}
      selected={0}
      onSelect={() => {}}
      onChange={onChange}
    />,
  );
  const touch = (event, nativeEvent) => fireEvent(screen.getByLabelText('Drawing area'), event, { nativeEvent });

  touch('responderGrant', { pageX: 66, pageY: 350, locationX: 50, locationY: 50 });
  touch('responderMove', { pageX: 76, pageY: 370, touches: [{}] });
  touch('responderMove', { pageX: 170, pageY: 450, touches: [{}, {}] });
  touch('responderTerminate', {});
  expect(onChange.mock.calls).toEqual([[{ ...emptySketch, cars: [{ ...car, x: 120, y: 140 }] }]]);
});
