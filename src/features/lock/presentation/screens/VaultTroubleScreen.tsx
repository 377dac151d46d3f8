import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useConfirm } from '@/components/ui/useConfirm';
import { RestoreButton } from '@/src/features/backup/presentation/components/RestoreButton';
import { UnfinishedBackup } from '@/src/features/backup/presentation/components/UnfinishedBackup';
import { EmergencyCallButton } from '@/src/features/emergency/presentation/EmergencyCallButton';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useServices } from '@/src/infrastructure/vault/ServicesContext';
import type { VaultTrouble } from '@/src/infrastructure/vault/Vault';

/** Troubles that trying again is unlikely to mend. */
const LOST: VaultTrouble[] = ['keyMissing', 'wrongKey', 'recordsMissing'];

export function VaultTroubleScreen({ trouble }: { trouble: VaultTrouble }) {
  const { t } = useLocalizer();
  const { session } = useServices();
  const confirm = useConfirm();
  const isLost = LOST.includes(trouble);
  const mayBeLost = trouble === 'unreadable';

  async function startFresh() {
    const confirmed = await confirm({
      title: t('lock.fresh.title'),
      message: t('lock.fresh.message'),
      confirmLabel: t('lock.fresh.confirm'),
      destructive: true,
    });
    if (confirmed) await session.erase();
  }

  return (
    <Screen footer={<EmergencyCallButton variant="outline" />}>
      <UnfinishedBackup />
      <EmptyState
        icon="lock-alert"
        tone="amber"
        title={t(`lock.trouble.${trouble}.title`)}
        message={t(`lock.trouble.${trouble}.message`)}
      >
        {isLost && <RestoreButton variant="primary" />}
        <Button variant={isLost ? 'outline' : 'primary'} label={t('common.retry')} onPress={session.open} />
        {mayBeLost && <RestoreButton variant="outline" />}
        {(isLost || mayBeLost) && <Button variant="dangerText" label={t('lock.fresh.action')} onPress={startFresh} />}
      </EmptyState>
    </Screen>
  );
}
