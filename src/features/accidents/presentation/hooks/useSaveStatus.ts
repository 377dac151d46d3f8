import { useEffect, useState } from 'react';

import type { Autosave } from '../../application/Autosave';
import { useObserved } from './useObserved';
import { usePhotoIntake } from './usePhotoIntake';

/** Longer than the pause between two keystrokes, so that the word does not flicker during typing. */
const SETTLE_MS = 400;

type SaveStatus = 'saved' | 'saving' | 'unsaved';

/** Says "saved" late rather than early. */
export function useSaveStatus(autosave: Autosave): SaveStatus {
  const problem = useObserved(autosave.problem);
  const refused = useObserved(autosave.refused);
  const photos = useObserved(usePhotoIntake().state);
  const [saving, setSaving] = useState(autosave.saving.get);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function follow() {
      clearTimeout(timer);
      if (autosave.saving.get()) setSaving(true);
      else timer = setTimeout(() => setSaving(false), SETTLE_MS);
    }
    follow();
    const unsubscribe = autosave.saving.subscribe(follow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [autosave]);

  if (problem || refused > 0 || photos.held.length > 0) return 'unsaved';
  return saving || photos.total > 0 ? 'saving' : 'saved';
}
