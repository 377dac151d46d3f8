import { CommonActions } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { Interruption } from '@/src/infrastructure/navigation/RouteMemory';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';
import { useRouteMemory } from '@/src/infrastructure/navigation/useRouteMemory';

/** A way back to each screen that the lock closed. Belongs on a tab. */
export function ContinueCards() {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const memory = useRouteMemory();
  const interruptions = useSyncExternalStore(memory.interruptions.subscribe, memory.interruptions.get);

  function resume({ routes }: Interruption) {
    navigation
      .getParent()
      ?.dispatch((stack) =>
        CommonActions.reset({ ...stack, index: routes.length, routes: [...stack.routes.slice(0, 1), ...routes] }),
      );
  }

  return interruptions.map((interruption) => (
    <View key={interruption.routes.at(-1)?.key} style={styles.row}>
      <View style={styles.card}>
        <ListCard
          icon="play"
          tone="blue"
          tileSize={40}
          title={t('lock.continue')}
          subtitle={t(interruption.label)}
          onPress={() => resume(interruption)}
        />
      </View>
      <IconButton
        icon="close"
        color="secondary"
        label={t('common.dismiss')}
        onPress={() => memory.dismiss(interruption)}
      />
    </View>
  ));
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, card: { flex: 1 } });
