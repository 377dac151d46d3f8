import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import { AppText } from './AppText';
import { column } from './column';
import { IconButton } from './IconButton';

interface BarHeaderProps {
  title: string;
  leading?: 'back' | 'close';
  /** Defaults to going back. */
  onBack?(): unknown;
  action?: ReactNode;
  /** Drawn beneath the bar, such as a stepper or a search box. */
  children?: ReactNode;
}

export function BarHeader({ title, leading = 'back', onBack, action, children }: BarHeaderProps) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const navigation = use(NavigationContext);
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <View style={styles.side}>
          <IconButton
            icon={leading === 'back' ? 'chevron-left' : 'close'}
            size={leading === 'back' ? 28 : 24}
            label={t(`common.${leading}`)}
            onPress={onBack ?? (() => navigation?.goBack())}
          />
        </View>
        <AppText
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={[styles.side, styles.end]}>{action}</View>
      </View>
      <View style={column}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  header: { borderBottomWidth: 1, borderColor: colors.border },
  bar: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  side: { minWidth: sizes.target, flexDirection: 'row', alignItems: 'center' },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
}));
