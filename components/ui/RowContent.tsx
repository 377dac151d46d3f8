import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type Tone } from '@/src/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

const NARROWEST_TITLE = 112;

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  tileSize?: number;
  /** In place of the icon tile, such as a thumbnail. */
  leading?: ReactNode;
  /** A setting's current choice. */
  value?: string;
  /** Moves beneath the title when both do not fit. */
  trailing?: ReactNode;
  chevron?: boolean;
  destructive?: boolean;
}

export const spokenRow = ({ title, subtitle, value }: RowContentProps): string =>
  [title, subtitle, value].filter(Boolean).join(', ');

/** The layout that list cards, rows and sheet options share. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  tileSize,
  leading,
  value,
  trailing,
  chevron,
  destructive,
}: RowContentProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {leading ?? (icon && <IconTile icon={icon} tone={destructive ? 'red' : tone} size={tileSize} />)}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: NARROWEST_TITLE * fontScale }]}>
          <AppText variant="bodyStrong" color={destructive ? 'error' : 'text'}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="meta" color="secondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {!!value && (
          <AppText variant="note" color="secondary">
            {value}
          </AppText>
        )}
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {chevron && <Icon name="chevron-right" size={20} color="secondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 1 },
  trailing: { maxWidth: '100%' },
});
