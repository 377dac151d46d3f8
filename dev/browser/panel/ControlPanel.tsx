import './panel.css';

import { useSyncExternalStore } from 'react';

import { controls } from '../controls';
import { wakeLocks } from '../display';
import { profile } from '../profile';
import { showSheet } from '../sheets/sheets';
import { ClockSection } from './ClockSection';
import { Choice, Toggle } from './fields';
import { NotificationSection } from './NotificationSection';

const PERMISSIONS = [
  ['camera', 'Camera access'],
  ['location', 'Location access'],
  ['notifications', 'Notification access'],
] as const;
const PERMISSION_STATUSES = { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Denied' };
const GPS_BEHAVIORS = { answers: 'Answers', silent: 'Never answers', off: 'Switched off' };
const SCREEN_SIZES = { small: 'Small (320)', phone: 'Usual (390)', tablet: 'Tablet (768)' };

export function ControlPanel({ onHide }: { onHide(): void }) {
  const state = useSyncExternalStore(profile.subscribe, profile.get);
  const isKeptAwake = useSyncExternalStore(wakeLocks.subscribe, controls.isKeptAwake);

  function background(seconds: number) {
    onHide();
    void controls.background(seconds);
  }

  function tap(id: string) {
    onHide();
    controls.tapNotification(id);
  }

  async function confirmLoss(title: string) {
    onHide();
    const message = 'What this dev phone holds will be lost.';
    return (await showSheet({ look: 'alert', title, message, actions: ['Erase', 'Cancel'] })) === 'Erase';
  }

  async function reset(sample: boolean) {
    if ((await controls.isFresh()) || (await confirmLoss('Start a new phone?'))) await controls.reset({ sample });
  }

  async function loseKey() {
    if (!(await confirmLoss('Erase the key?'))) return;
    await controls.loseKeys();
    location.reload();
  }

  return (
    <aside className="control-panel">
      <h2>
        Dev phone
        <button className="narrow-only" onClick={onHide}>
          Hide
        </button>
      </h2>
      <section>
        <button onClick={() => reset(true)}>Load the sample garage</button>
        <button onClick={() => reset(false)}>Reset</button>
      </section>
      <section>
        <h3>App {isKeptAwake && '(keeping the screen awake)'}</h3>
        <button onClick={() => background(30)}>Away 30 s</button>
        <button onClick={() => background(120)}>Away 2 min</button>
        <button onClick={() => location.reload()}>Kill</button>
      </section>
      <ClockSection clockOffset={state.clockOffset} />
      <section>
        <h3>System</h3>
        <div className="wide-only">
          <Choice
            label="Screen"
            value={state.screen}
            options={SCREEN_SIZES}
            onChange={(screen) => controls.update({ screen })}
          />
        </div>
        {PERMISSIONS.map(([name, label]) => (
          <Choice
            key={name}
            label={label}
            value={state.permissions[name]}
            options={PERMISSION_STATUSES}
            onChange={(status) => controls.setPermission(name, status)}
          />
        ))}
        <Choice label="GPS" value={state.gps} options={GPS_BEHAVIORS} onChange={(gps) => controls.update({ gps })} />
        <Toggle
          label="Screen lock"
          value={state.hasScreenLock}
          onChange={(hasScreenLock) => controls.update({ hasScreenLock })}
        />
      </section>
      <section>
        <h3>Faults</h3>
        <Toggle
          label="Fill the storage"
          value={state.storageFull}
          onChange={(storageFull) => controls.update({ storageFull })}
        />
        <Toggle
          label="Fail printing"
          value={state.printingFails}
          onChange={(printingFails) => controls.update({ printingFails })}
        />
        <button onClick={loseKey}>Lose the key</button>
      </section>
      <NotificationSection heading="Scheduled notifications" notifications={state.scheduled} onTap={tap} />
      <NotificationSection heading="Delivered notifications" notifications={state.delivered} onTap={tap} />
    </aside>
  );
}
