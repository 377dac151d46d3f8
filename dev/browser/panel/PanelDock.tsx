import { lazy, Suspense, useState, useSyncExternalStore } from 'react';

const ControlPanel = lazy(async () => ({ default: (await import('./ControlPanel')).ControlPanel }));

/** The width from which `screen.css` draws a frame. */
const wideWindow = matchMedia('(min-width: 1200px)');

function onWidthChange(listener: () => void) {
  wideWindow.addEventListener('change', listener);
  return () => wideWindow.removeEventListener('change', listener);
}

/** The panel stands beside the phone in a wide window, and hides behind a handle in a narrow one. */
export function PanelDock() {
  const isWide = useSyncExternalStore(onWidthChange, () => wideWindow.matches);
  const [isOpen, setIsOpen] = useState(false);
  if (!isWide && !isOpen) return <button className="panel-handle" title="Dev panel" onClick={() => setIsOpen(true)} />;
  return (
    <Suspense>
      <ControlPanel onHide={() => setIsOpen(false)} />
    </Suspense>
  );
}
