import { useOngoing } from '../hooks/useOngoing';
import { BackupSheet } from './BackupSheet';
import { RestoreSheet } from './RestoreSheet';

/** Stands beside the navigator, which a restore replaces and the lost-key screen lacks. */
export function BackupHost() {
  const { flow, shown, end } = useOngoing();
  if (!flow || !shown) return null;
  return flow.kind === 'backup' ? <BackupSheet flow={flow} onEnd={end} /> : <RestoreSheet flow={flow} onEnd={end} />;
}
