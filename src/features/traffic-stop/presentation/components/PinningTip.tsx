import { Banner } from '@/components/ui/Banner';
import { useChangeSettingsMutation, useSettingsQuery } from '@/src/features/settings/application/settingsApi';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

/** Said once, at a quiet moment: it must never stand between a driver and the papers. */
export function PinningTip() {
  const { t } = useLocalizer();
  const { display } = useDevice();
  const { data: settings } = useSettingsQuery();
  const [changeSettings] = useChangeSettingsMutation();
  if (!settings || settings.pinningTipSeen) return null;
  return (
    <Banner
      icon="pin"
      title={t('trafficStop.pinning.title')}
      message={t(`trafficStop.pinning.${display.pinning}`)}
      action={{
        label: t('trafficStop.pinning.dismiss'),
        onPress: () => changeSettings({ pinningTipSeen: true }).unwrap(),
      }}
    />
  );
}
