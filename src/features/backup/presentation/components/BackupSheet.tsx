import { useSyncExternalStore } from 'react';
import { useDispatch } from 'react-redux';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { vaultApi } from '@/src/infrastructure/store/vaultApi';

import type { BackupFlow } from '../../application/BackupFlow';
import { newPassphraseSchema } from '../../domain/passphrase';
import { useFlowForm } from '../hooks/useFlowForm';
import { FileCard } from './FileCard';
import { NewPassphrase } from './NewPassphrase';
import { Outcome } from './Outcome';
import { StepSheet, type StepView } from './StepSheet';
import { Working } from './Working';

export function BackupSheet({ flow, onEnd }: { flow: BackupFlow; onEnd(): unknown }) {
  const { t } = useLocalizer();
  const { haptics } = useDevice();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { file, saved, shared, progress, problem } = useSyncExternalStore(flow.state.subscribe, flow.state.get);
  const form = useFlowForm(flow, newPassphraseSchema, { passphrase: '', repeated: '' });

  async function save() {
    await flow.save();
    if (!flow.state.get().saved) return;
    dispatch(vaultApi.util.invalidateTags(['Settings']));
    haptics.play('success');
  }

  async function close() {
    const losesNothing = saved || shared || !form.getValues('passphrase');
    const question = {
      title: t('backup.stop.title'),
      message: t('backup.stop.message'),
      confirmLabel: t('backup.stop.confirm'),
      cancelLabel: t('backup.stop.cancel'),
    };
    if (losesNothing || (await confirm({ ...question, destructive: true }))) onEnd();
  }

  function view(): StepView {
    if (progress) return { step: file ? 2 : 1, body: <Working {...progress} /> };
    if (!file) {
      const make = form.handleSubmit(({ passphrase }) => void flow.make(passphrase));
      return {
        step: 0,
        body: <NewPassphrase form={form} />,
        action: <Button label={t('backup.make')} onPress={make} />,
      };
    }
    const leave = (
      <Banner icon="cellphone-arrow-down" message={t(shared && !saved ? 'backup.shared' : 'backup.leave')} />
    );
    const share = (
      <Button variant="outline" icon="share-variant" label={t('backup.share')} onPress={() => flow.share(file.name)} />
    );
    return {
      step: saved ? undefined : 2,
      body: (
        <>
          {saved ? (
            <Outcome
              icon="shield-check"
              tone="green"
              title={t('backup.saved.title')}
              message={t('backup.saved.message')}
            />
          ) : (
            <FileCard {...file} />
          )}
          {leave}
        </>
      ),
      action: (
        <>
          {saved ? (
            <Button label={t('common.done')} onPress={onEnd} />
          ) : (
            <Button icon="folder-download" label={t('backup.save')} onPress={save} />
          )}
          {share}
        </>
      ),
    };
  }

  return (
    <StepSheet
      title={t('backup.title')}
      steps={[t('backup.steps.choose'), t('backup.steps.encrypt'), t('backup.steps.keep')]}
      problem={problem}
      onClose={close}
      {...view()}
    />
  );
}
