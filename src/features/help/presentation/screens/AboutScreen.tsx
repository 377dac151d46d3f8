import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarHeader } from '@/components/ui/BarHeader';
import { BrandTile } from '@/components/ui/BrandTile';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';

import { Topic } from '../components/Topic';

export function AboutScreen() {
  const { t } = useLocalizer();
  const version = Constants.expoConfig?.version;
  return (
    <Screen header={<BarHeader title={t('help.about.title')} />}>
      <View style={styles.identity}>
        <BrandTile size={72} />
        <AppText variant="subtitle" color="primary" style={styles.name}>
          {t('lock.appName')}
        </AppText>
        {!!version && (
          <AppText variant="meta" color="secondary">
            {t('help.about.version', { version })}
          </AppText>
        )}
      </View>
      <Topic icon="shield-lock" tone="green" title="help.about.promiseTitle" paragraphs={['help.about.promise']} />
      <Topic
        icon="card-account-details"
        tone="blue"
        title="help.originals.title"
        paragraphs={['help.originals.disclaimer']}
      />
      <Topic icon="file-document" tone="purple" title="help.about.reportsTitle" paragraphs={['help.about.reports']} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.md },
  name: { marginTop: spacing.md },
});
