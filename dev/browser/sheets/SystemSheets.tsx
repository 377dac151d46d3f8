import './sheets.css';

import { useSyncExternalStore } from 'react';

import { openSheets } from './sheets';

const FACE =
  'M3 8V6a3 3 0 0 1 3-3h2M16 3h2a3 3 0 0 1 3 3v2M21 16v2a3 3 0 0 1-3 3h-2M8 21H6a3 3 0 0 1-3-3v-2' +
  'M8.5 9v1.5M15.5 9v1.5M12 9v4h-1M8.5 15.5a5 5 0 0 0 7 0';

export function SystemSheets() {
  const sheet = useSyncExternalStore(openSheets.subscribe, openSheets.get).at(-1);
  if (!sheet) return null;
  return (
    <div key={sheet.id} className={`system-sheet ${sheet.look}`}>
      <div role="dialog" title={sheet.title}>
        {sheet.look === 'biometric' && (
          <svg viewBox="0 0 24 24" aria-hidden>
            <path d={FACE} />
          </svg>
        )}
        <h2>{sheet.title}</h2>
        {sheet.message && <p>{sheet.message}</p>}
        {sheet.content}
        <div className="actions">
          {sheet.actions.map((action, index) => (
            <button key={action} autoFocus={index === 0} onClick={() => sheet.choose(action)}>
              {action}
            </button>
          ))}
        </div>
      </div>
    </div>
  );
}
