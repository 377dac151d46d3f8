import { useState, useSyncExternalStore } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { useAuthenticate } from '@/src/features/lock/presentation/hooks/useLock';
import { useNotificationPermission } from '@/src/features/reminders/presentation/hooks/useNotificationPermission';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { message } from '@/src/shared/fieldRules';

import type { RestoreFlow } from '../../application/RestoreFlow';
import { knownPassphraseSchema } from '../../domain/passphrase';
import { useFlowForm } from '../hooks/useFlowForm';
import { FileCard } from './FileCard';
import { Outcome } from './Outcome';
import { PassphraseField } from './PassphraseField';
import { StepSheet, type StepView } from './StepSheet';
import { Working } from './Working';

const BESIDE_THE_FIELD = message('backup.problems.wrongPassphrase');

export function RestoreSheet({ flow, onEnd }: { flow: RestoreFlow; onEnd(): Promise<void> }) {
  const { t } = useLocalizer();
  const { haptics } = useDevice();
  const confirm = useConfirm();
  const toast = useToast();
  const authenticate = useAuthenticate();
  const notifications = useNotificationPermission();
  const state = useSyncExternalStore(flow.state.subscribe, flow.state.get);
  const form = useFlowForm(flow, knownPassphraseSchema, { passphrase: '' });
  const [revealed, setRevealed] = useState(false);
  const { file, contents, replacesRecords, restored, progress, problem } = state;

  async function open({ passphrase }: { passphrase: string }) {
    await flow.open(passphrase);
    if (flow.state.get().problem?.key === BESIDE_THE_FIELD) form.setError('passphrase', { message: BESIDE_THE_FIELD });
  }

  // Replacing a vault deletes it, so it is guarded as deleting all data is.
  const mayReplace = async () =>
    (await confirm({
      title: t('backup.replace.title'),
      message: t('backup.replace.message'),
      confirmLabel: t('backup.replace.confirm'),
      destructive: true,
    })) && authenticate('backup.replace.prompt');

  async function restore() {
    await flow.restore(mayReplace);
    if (!flow.state.get().restored) return;
    haptics.play('success');
    // The restored reminders were set on another phone, so this one may never have asked.
    if (contents?.rows.documents || contents?.rows.schedules) void notifications.ask();
  }

  async function close() {
    await onEnd();
    if (progress?.stage !== 'restoring') return;
    toast(t(flow.state.get().restored ? 'backup.restored.title' : 'backup.restore.stopped'));
  }

  function view(): StepView {
    if (restored) {
      return {
        body: (
          <Outcome
            icon="shield-check"
            tone="green"
            title={t('backup.restored.title')}
            message={t('backup.restored.message')}
          />
        ),
        action: <Button label={t('common.done')} onPress={onEnd} />,
      };
    }
    if (progress) return { step: contents ? 2 : 1, body: <Working {...progress} /> };
    if (!file) {
      return {
        step: 0,
        body: <Outcome icon="file-lock" title={t('backup.restore.findTitle')} message={t('backup.restore.find')} />,
        action: <Button icon="folder-open" label={t('backup.restore.pick')} onPress={flow.pick} />,
      };
    }
    const pickAgain = (
      <Button variant="outline" compact icon="folder-open" label={t('backup.restore.pickAgain')} onPress={flow.pick} />
    );
    if (!contents) {
      return {
        step: 1,
        body: (
          <>
            <FileCard {...file} />
            <PassphraseField
              control={form.control}
              name="passphrase"
              label={t('backup.passphrase.label')}
              hint={t('backup.restore.passphraseHint')}
              revealed={revealed}
              onReveal={setRevealed}
            />
            {pickAgain}
          </>
        ),
        action: <Button label={t('backup.restore.open')} onPress={form.handleSubmit(open)} />,
      };
    }
    return {
      step: 2,
      body: (
        <>
          <FileCard {...file} contents={contents} />
          {replacesRecords && <Banner variant="warning" message={t('backup.replace.warning')} />}
          {!!problem && pickAgain}
        </>
      ),
      action: <Button icon="backup-restore" label={t('backup.restore.confirm')} onPress={restore} />,
    };
  }

  return (
    <StepSheet
      title={t('backup.restore.title')}
      steps={[t('backup.steps.file'), t('backup.steps.unlock'), t('backup.steps.review')]}
      problem={problem?.key === BESIDE_THE_FIELD ? null : problem}
      onClose={close}
      {...view()}
    />
  );
}
