import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/src/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FoldProps {
  label: string;
  /** Unfolds it on turning true, as when a field inside has a value or an error. It can still be folded by hand. */
  open?: boolean;
  children: ReactNode;
}

export function Fold({ label, open = false, children }: FoldProps) {
  const [expanded, setExpanded] = useState(open);
  const [wasOpen, setWasOpen] = useState(open);
  if (open !== wasOpen) {
    setWasOpen(open);
    if (open) setExpanded(true);
  }

  return (
    <View style={styles.fold}>
      <Touchable label={label} aria-expanded={expanded} onPress={() => setExpanded(!expanded)} style={styles.toggle}>
        <AppText variant="label" color="primary" style={styles.label}>
          {label}
        </AppText>
        <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={20} color="primary" />
      </Touchable>
      {expanded && <View style={styles.fields}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fold: { marginTop: -spacing.sm },
  toggle: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
  fields: { gap: spacing.md },
});
