import { BarHeader } from '@/components/ui/BarHeader';
import { Screen } from '@/components/ui/Screen';
import { EmergencyCallButton } from '@/src/features/emergency/presentation/EmergencyCallButton';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { CrashSteps } from '../components/CrashSteps';
import { Topic } from '../components/Topic';

export function HelpScreen() {
  const { t } = useLocalizer();
  const { display } = useDevice();
  return (
    <Screen header={<BarHeader title={t('help.title')} />}>
      <Topic icon="car-emergency" tone="red" title="help.crash.title">
        <CrashSteps />
        <EmergencyCallButton variant="outline" />
      </Topic>
      <Topic
        icon="police-badge"
        tone="primary"
        title="help.stop.title"
        paragraphs={['help.stop.mode', `trafficStop.pinning.${display.pinning}`]}
      />
      <Topic
        icon="card-account-details"
        tone="blue"
        title="help.originals.title"
        paragraphs={['help.originals.disclaimer']}
      />
      <Topic
        icon="shield-lock"
        tone="green"
        title="help.privacy.title"
        paragraphs={['help.privacy.encrypted', 'help.privacy.leaves', 'help.privacy.backup']}
      />
    </Screen>
  );
}
