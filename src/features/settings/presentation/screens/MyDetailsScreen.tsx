import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useScreenForm } from '@/components/form/useScreenForm';
import { AppText } from '@/components/ui/AppText';
import { WhenLoaded } from '@/components/ui/WhenLoaded';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { useChangeSettingsMutation, useSettingsQuery } from '../../application/settingsApi';
import { myDetailsSchema } from '../../domain/myDetails';
import type { Settings } from '../../domain/Settings';

export function MyDetailsScreen() {
  const query = useSettingsQuery();
  return (
    <WhenLoaded title="settings.me.title" query={query}>
      {(settings) => <MyDetailsForm {...settings} />}
    </WhenLoaded>
  );
}

function MyDetailsForm({ myName, myPhone, myEmail, myAddress }: Settings) {
  const { t } = useLocalizer();
  const [changeSettings] = useChangeSettingsMutation();
  const form = useScreenForm(myDetailsSchema, { myName, myPhone, myEmail, myAddress });
  const { control } = form;

  return (
    <FormScreen title={t('settings.me.title')} form={form} onSave={(details) => changeSettings(details).unwrap()}>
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
    </FormScreen>
  );
}
