import { StyleSheet, View } from 'react-native';

import { StatusChip } from '@/components/ui/StatusChip';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';
import { sizes, spacing } from '@/src/infrastructure/theme/tokens';

import { typeLabel } from '../../domain/labels';
import type { Paper } from '../../domain/papers';

/** Each chip opens its document, or a new one in its place. */
export function PaperChips({ papers, owner }: { papers: Paper[]; owner: string }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      {papers.map(({ type, standing, target }) => {
        const status = standing?.status ?? 'missing';
        const caption = t(typeLabel(type));
        const label = t(`documents.status.${status}`);
        return (
          <Touchable
            key={type}
            label={`${caption}, ${label}`}
            accessibilityHint={owner}
            onPress={() => navigation.navigate('DocumentForm', target)}
            style={styles.chip}
          >
            <StatusChip status={status} caption={caption} label={label} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1, minWidth: '30%', maxWidth: '100%', minHeight: sizes.target },
});
