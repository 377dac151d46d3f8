import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextInputBox } from '@/components/form/TextInputBox';
import { BarHeader } from '@/components/ui/BarHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';

import { MAX_QUERY_LENGTH } from '../../domain/searchPatterns';
import { ResultGroups } from '../components/ResultGroups';

export function SearchScreen() {
  const { t } = useLocalizer();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const label = t('search.title');
  return (
    <Screen
      layout="form"
      header={
        <BarHeader title={label}>
          <View style={styles.box}>
            <TextInputBox
              autoFocus
              icon="magnify"
              keyboard="search"
              label={label}
              placeholder={t('search.placeholder')}
              maxLength={MAX_QUERY_LENGTH}
              value={typed}
              onChangeText={setTyped}
              trailing={
                !!typed && (
                  <IconButton
                    icon="close-circle"
                    size={18}
                    color="secondary"
                    label={t('search.clear')}
                    onPress={() => setTyped('')}
                  />
                )
              }
            />
          </View>
        </BarHeader>
      }
    >
      {query ? (
        <ResultGroups query={query} />
      ) : (
        <EmptyState icon="magnify" title={t('search.start.title')} message={t('search.start.message')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md } });
