import { useSyncExternalStore } from 'react';

import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Observable } from '@/src/shared/observable';

/** Follows the progress by itself, so that nothing else is drawn again at each step. */
export function ImportProgress({ label, progress }: { label: string; progress: Observable<number> }) {
  return <ProgressBar label={label} progress={useSyncExternalStore(progress.subscribe, progress.get)} />;
}
