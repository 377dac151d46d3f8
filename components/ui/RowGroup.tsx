import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/infrastructure/theme/tokens';

import { Card } from './Card';
import { Rule } from './Rule';
import { SectionHeading } from './SectionHeading';

/** One card of rows with a line between them, under an optional heading. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {!!title && <SectionHeading title={title} />}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Rule />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md }, card: { paddingVertical: spacing.xs, gap: 0 } });
