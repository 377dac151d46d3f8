import './screen.css';

import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { createRoot } from 'react-dom/client';

import { PanelDock } from './panel/PanelDock';
import { profile } from './profile';
import { SystemSheets } from './sheets/SystemSheets';
import { system } from './system';

const viewport = window.visualViewport!;

function applySize() {
  const { screen } = profile.get();
  if (document.documentElement.dataset.screen === screen) return;
  document.documentElement.dataset.screen = screen;
  viewport.dispatchEvent(new Event('resize'));
}

/** Sets up all that surrounds the app: its frame, the system's sheets and the control panel. */
export function switchOnScreen(): void {
  // React Native's `Dimensions` reads the viewport, which must be the frame's and not the window's.
  Object.defineProperties(viewport, {
    width: { get: () => document.body.clientWidth / viewport.scale, configurable: true },
    height: { get: () => document.body.clientHeight / viewport.scale, configurable: true },
  });
  applySize();
  profile.subscribe(applySize);
  document.addEventListener('visibilitychange', () => system.setPresence(document.hidden ? 'background' : 'active'));

  createRoot(document.getElementById('system')!).render(
    <>
      <SystemSheets />
      <PanelDock />
    </>,
  );
}

/** Shown until the app draws. */
export const showStatus = (status: string) => document.getElementById('root')!.setAttribute('data-status', status);

export function showApp(app: ComponentType): void {
  showStatus('');
  registerRootComponent(app);
}
