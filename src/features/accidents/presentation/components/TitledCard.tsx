import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { RowContent, type RowContentProps } from '@/components/ui/RowContent';
import { spacing } from '@/src/infrastructure/theme/tokens';

interface TitledCardProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  action?: Required<ButtonAction>;
  children: ReactNode;
}

/** Fields that belong together. The title names the group, since every person has a "Name". */
export function TitledCard({ action, children, ...heading }: TitledCardProps) {
  return (
    <View role="group" aria-label={heading.title}>
      <Card>
        <View style={styles.heading}>
          <RowContent tileSize={44} {...heading} />
          {action && <IconButton {...action} size={22} color="secondary" style={styles.action} />}
        </View>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  action: { marginRight: -spacing.md },
});
