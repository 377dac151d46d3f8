import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { DeviceContext } from '@/src/infrastructure/device/DeviceContext';
import { LocalizationProvider } from '@/src/infrastructure/localization/LocalizationProvider';
import { AppThemeProvider } from '@/src/infrastructure/theme/AppThemeProvider';

export function renderInKit(ui, views = {}) {
  const device = {
    views,
    haptics: { play: jest.fn() },
    clock: { now: () => new Date(2027, 0, 7, 23, 30) },
    display: { hasNativeAnimations: false },
    lifecycle: { onChange: () => () => {} },
    locale: () => ({ languages: ['en'], region: 'US', currency: 'USD', uses24HourClock: false }),
  };
  render(
    <DeviceContext value={device}>
      <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
        <AppThemeProvider scheme="light">
          <LocalizationProvider language="system">
            <OverlayHost>{ui}</OverlayHost>
          </LocalizationProvider>
        </AppThemeProvider>
      </SafeAreaInsetsContext>
    </DeviceContext>,
  );
  return device;
}

/** Lets promises and animations finish, under fake timers. */
export const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await settle();
  }
}
