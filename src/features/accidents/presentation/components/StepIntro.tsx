import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

export function StepIntro({ title, advice }: { title: string; advice: string }) {
  return (
    <View>
      <AppText role="heading" variant="subtitle">
        {title}
      </AppText>
      <AppText variant="meta" color="secondary">
        {advice}
      </AppText>
    </View>
  );
}
