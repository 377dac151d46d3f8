import { Deferred } from '@/components/ui/Deferred';
import { ListCard } from '@/components/ui/ListCard';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { TitleHeader } from '@/components/ui/TitleHeader';
import { BackupGroup } from '@/src/features/backup/presentation/components/BackupGroup';
import { TransferGroup } from '@/src/features/transfer/presentation/components/TransferGroup';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

import { useSettingsQuery } from '../../application/settingsApi';
import { GeneralSettings } from '../components/GeneralSettings';
import { ReminderSettings } from '../components/ReminderSettings';

export function SettingsScreen() {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const query = useSettingsQuery();
  return (
    <Screen header={<TitleHeader title={t('shell.tabs.settings')} />}>
      <QueryView query={query}>
        {(settings) => (
          <>
            <ListCard
              icon="account"
              tone="primary"
              title={t('settings.me.title')}
              subtitle={settings.myName || t('settings.me.purpose')}
              onPress={() => navigation.navigate('MyDetails')}
            />
            <ReminderSettings settings={settings} />
            <GeneralSettings settings={settings} />
            <BackupGroup />
            <Deferred>
              <TransferGroup />
              <RowGroup title={t('settings.groups.support')}>
                <Row icon="lifebuoy" tone="green" title={t('help.title')} onPress={() => navigation.navigate('Help')} />
                <Row
                  icon="information"
                  tone="blue"
                  title={t('help.about.title')}
                  onPress={() => navigation.navigate('About')}
                />
              </RowGroup>
              <RowGroup>
                <Row
                  destructive
                  icon="trash-can"
                  title={t('settings.erase.title')}
                  onPress={() => navigation.navigate('DeleteAllData')}
                />
              </RowGroup>
            </Deferred>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
