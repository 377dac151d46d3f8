import { useSyncExternalStore } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import type { BackupFlow } from '../../application/BackupFlow';
import type { RestoreFlow } from '../../application/RestoreFlow';
import { useOngoing } from '../hooks/useOngoing';

/** Says what became of a backup or restore that a lock or the app's death interrupted. */
export function UnfinishedBackup() {
  const { t } = useLocalizer();
  const { flow, shown, cutShort, resume, end } = useOngoing();
  if (flow) return !shown && <PutAway flow={flow} onResume={resume} onEnd={end} />;
  if (!cutShort) return null;
  return (
    <Banner
      variant="warning"
      title={t(`backup.unfinished.${cutShort}.title`)}
      message={t(`backup.unfinished.${cutShort}.closed`)}
      onDismiss={end}
    />
  );
}

interface PutAwayProps {
  flow: BackupFlow | RestoreFlow;
  onResume(): void;
  onEnd(): void;
}

function PutAway({ flow, onResume, onEnd }: PutAwayProps) {
  const { t } = useLocalizer();
  const saved = useSyncExternalStore(flow.state.subscribe, () => flow.kind === 'backup' && flow.state.get().saved);
  const saving = useSyncExternalStore(flow.state.subscribe, () => flow.state.get().progress?.stage === 'saving');
  const actions = { action: { label: t('lock.continue'), onPress: onResume }, onDismiss: onEnd };
  if (saved)
    return <Banner variant="success" title={t('backup.saved.title')} message={t('backup.leave')} {...actions} />;
  if (saving) return <Banner message={t('backup.stage.saving')} action={actions.action} />;
  return (
    <Banner
      variant="warning"
      title={t(`backup.unfinished.${flow.kind}.title`)}
      message={t('backup.unfinished.locked')}
      {...actions}
    />
  );
}
