// Requires are inlined, so only a bare import sets up Expo's runtime before anything else runs.
import 'expo';
import './system/idleCallbackPolyfill';

import { App } from '@/app/App';

import { controls } from './browser/controls';
import { createDevDevice } from './browser/createDevDevice';
import { showApp, showStatus, switchOnScreen } from './browser/screen';

const device = createDevDevice();

async function launch() {
  window.devPhone = controls;
  window.devDevice = device;
  switchOnScreen();
  if (new URLSearchParams(location.search).has('sample')) {
    showStatus('Loading the sample garage…');
    await (await import('./sample/loadSampleGarage')).loadSampleGarage(device);
    history.replaceState(null, '', location.pathname);
  }
  showApp(() => <App device={device} />);
}

launch().catch((error: Error) => {
  showStatus(`The dev phone could not start: ${error.message}`);
  throw error;
});
