import { useSyncExternalStore } from 'react';

import { Banner, type BannerProps } from '@/components/ui/Banner';
import { useAuthenticate } from '@/src/features/lock/presentation/hooks/useLock';
import type { Translate } from '@/src/infrastructure/localization/keys';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import type { BackupFlow } from '../../application/BackupFlow';
import type { FlowKind } from '../../application/unfinishedMark';
import { useOngoing } from '../hooks/useOngoing';

const unfinished = (t: Translate, kind: FlowKind, message = t('backup.unfinished.locked')): BannerProps => ({
  variant: 'warning',
  title: t(`backup.unfinished.${kind}.title`),
  message,
});

/** Says what became of a backup or restore that a lock or the app's death interrupted. */
export function UnfinishedBackup() {
  const { t } = useLocalizer();
  const { flow, shown, cutShort, resume, end } = useOngoing();
  if (cutShort)
    return <Banner {...unfinished(t, cutShort, t(`backup.unfinished.${cutShort}.closed`))} onDismiss={end} />;
  if (!flow || shown) return null;
  if (flow.kind === 'backup') return <BackupBehindLock flow={flow} />;
  return (
    <Banner {...unfinished(t, 'restore')} action={{ label: t('lock.continue'), onPress: resume }} onDismiss={end} />
  );
}

function BackupBehindLock({ flow }: { flow: BackupFlow }) {
  const { t } = useLocalizer();
  const { resume, end } = useOngoing();
  const authenticate = useAuthenticate();
  const { file, saved, shared, progress, problem } = useSyncExternalStore(flow.state.subscribe, flow.state.get);

  function news(): BannerProps {
    if (saved) return { variant: 'success', title: t('backup.saved.title'), message: t('backup.leave') };
    if (file && progress) return { message: t('backup.stage.saving') };
    if (file && problem) return unfinished(t, 'backup', t(problem.key, problem.values));
    return shared ? { message: t('backup.shared') } : unfinished(t, 'backup');
  }

  // The phone may have changed hands since it was unlocked, and whoever chooses the passphrase can read the file.
  async function goOn() {
    if (file || (await authenticate('backup.prompt'))) resume();
  }

  return <Banner {...news()} action={{ label: t('lock.continue'), onPress: goOn }} onDismiss={end} />;
}
