import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/RowContent';
import { Rule } from '@/components/ui/Rule';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';

import { type Contents, COUNTED_TABLES } from '../../domain/Backup';

interface FileCardProps {
  name: string;
  size: number;
  contents?: Contents;
}

/** A backup file and, once it is open, what it holds. */
export function FileCard({ name, size, contents }: FileCardProps) {
  const { t, format } = useLocalizer();
  const facts = [contents && format.dateTime(new Date(contents.madeAt)), format.fileSize(size)];
  return (
    <>
      <Card>
        <RowContent
          icon="file-lock"
          tone="blue"
          tileSize={44}
          title={name}
          subtitle={facts.filter(Boolean).join(' · ')}
        />
        {contents && <Rule />}
        {contents && (
          <View style={styles.counts}>
            {COUNTED_TABLES.map((table) => (
              <View key={table} accessible style={styles.count}>
                <AppText variant="heading" color="primary">
                  {format.number(contents.rows[table] ?? 0)}
                </AppText>
                <AppText variant="meta" color="secondary">
                  {t(`backup.counts.${table}`, { count: contents.rows[table] ?? 0 })}
                </AppText>
              </View>
            ))}
          </View>
        )}
      </Card>
      {!!contents?.damagedImages && (
        <Banner variant="warning" message={t('backup.damagedImages', { count: contents.damagedImages })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  count: { minWidth: '33.3%', paddingRight: spacing.sm },
});
