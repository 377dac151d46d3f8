import { useState } from 'react';

import { FieldFrame } from '@/components/form/FieldFrame';
import { TextInputBox } from '@/components/form/TextInputBox';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { BarHeader } from '@/components/ui/BarHeader';
import { Button } from '@/components/ui/Button';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/components/ui/useAction';
import { useBegin } from '@/src/features/backup/presentation/hooks/useBegin';
import { useAuthenticate } from '@/src/features/lock/presentation/hooks/useLock';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { FOLLOW_THE_PHONE } from '@/src/infrastructure/preferences/preferences';
import { usePreferences } from '@/src/infrastructure/preferences/PreferencesProvider';
import { useServices } from '@/src/infrastructure/vault/ServicesContext';

import { deleteAllData } from '../../application/deleteAllData';
import { isTyped } from '../../domain/typedConfirmation';

const WHAT_GOES = [
  { name: 'papers', icon: 'card-account-details' },
  { name: 'history', icon: 'wrench' },
  { name: 'reports', icon: 'car-emergency' },
  { name: 'rest', icon: 'key' },
] as const;

export function DeleteAllDataScreen() {
  const { t } = useLocalizer();
  const services = useServices();
  const authenticate = useAuthenticate();
  const begin = useBegin();
  const { changePreferences } = usePreferences();
  const [typed, setTyped] = useState('');
  const word = t('settings.erase.word');
  const instruction = t('settings.erase.instruction', { word });

  const erase = useAction(async () => {
    if (!(await authenticate('settings.erase.prompt'))) return;
    await deleteAllData(services, () => changePreferences(FOLLOW_THE_PHONE));
    services.device.haptics.play('warning');
  });

  return (
    <Screen
      layout="form"
      header={<BarHeader title={t('settings.erase.title')} />}
      footer={
        <>
          <ProblemBanner error={erase.error} />
          <FieldFrame label={instruction}>
            <TextInputBox
              label={instruction}
              keyboard="name"
              autoCapitalize="characters"
              value={typed}
              onChangeText={setTyped}
            />
          </FieldFrame>
          <Button
            variant="danger"
            label={t('settings.erase.confirm')}
            disabled={!isTyped(word, typed)}
            onPress={erase.run}
          />
        </>
      }
    >
      <Banner
        variant="warning"
        title={t('settings.erase.warningTitle')}
        message={t('settings.erase.warning')}
        action={{ label: t('backup.start'), onPress: begin.backup }}
      />
      <RowGroup title={t('settings.erase.goes.title')}>
        {WHAT_GOES.map(({ name, icon }) => (
          <Row key={name} icon={icon} tone="gray" title={t(`settings.erase.goes.${name}`)} />
        ))}
      </RowGroup>
      <AppText variant="meta" color="secondary">
        {t('settings.erase.stays')}
      </AppText>
    </Screen>
  );
}
