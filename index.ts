import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createExpoDevice } from '@/src/infrastructure/device/expo/createExpoDevice';

void preventAutoHideAsync();

const device = createExpoDevice();

registerRootComponent(() => createElement(App, { device }));
