import { TextField } from '@/components/form/TextField';
import { useFormExit } from '@/components/form/useFormExit';
import { useScreenForm } from '@/components/form/useScreenForm';
import { AppText } from '@/components/ui/AppText';
import { BarHeader } from '@/components/ui/BarHeader';
import { Button } from '@/components/ui/Button';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { useChangeSettingsMutation, useSettingsQuery } from '../../application/settingsApi';
import { myDetailsSchema } from '../../domain/myDetails';
import type { Settings } from '../../domain/Settings';

export function MyDetailsScreen() {
  const { t } = useLocalizer();
  const query = useSettingsQuery();
  if (query.data) return <MyDetailsForm {...query.data} />;
  return (
    <Screen header={<BarHeader title={t('settings.me.title')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function MyDetailsForm({ myName, myPhone, myEmail, myAddress }: Settings) {
  const { t } = useLocalizer();
  const [changeSettings] = useChangeSettingsMutation();
  const form = useScreenForm(myDetailsSchema, { myName, myPhone, myEmail, myAddress });
  const exit = useFormExit(form);
  const { control } = form;
  const save = () => exit.save((details) => changeSettings(details).unwrap());

  return (
    <Screen
      header={<BarHeader title={t('settings.me.title')} />}
      footer={
        <>
          <ProblemBanner error={exit.error} />
          <Button label={t('common.save')} busy={exit.busy} onPress={save} />
        </>
      }
    >
      <AppText variant="note" color="secondary">
        {t('settings.me.explanation')}
      </AppText>
      <TextField control={control} name="myName" label={t('settings.me.name')} keyboard="name" />
      <TextField control={control} name="myPhone" label={t('settings.me.phone')} keyboard="phone" />
      <TextField control={control} name="myEmail" label={t('settings.me.email')} keyboard="email" />
      <TextField
        control={control}
        name="myAddress"
        label={t('settings.me.address')}
        hint={t('settings.me.addressHint')}
        keyboard="name"
      />
    </Screen>
  );
}
