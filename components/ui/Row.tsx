import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/src/infrastructure/theme/tokens';

import { RowContent, type RowContentProps, spokenRow } from './RowContent';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { useLasting } from './useLasting';
import { usePress } from './usePress';

interface RowProps extends RowContentProps {
  onPress?(): unknown;
  /** Defaults to the title, subtitle and value. Give one when `trailing` says more. */
  label?: string;
  disabled?: boolean;
}

export const ROW_TILE_SIZE = 36;

/** Goes in a `RowGroup`. */
export function Row({ onPress, label, disabled, ...content }: RowProps) {
  const { press, pending } = usePress(() => onPress?.());
  const trailing = useLasting(pending) ? <Spinner inline /> : content.trailing;
  const body = (
    <RowContent tileSize={ROW_TILE_SIZE} chevron={!!onPress && !trailing} {...content} trailing={trailing} />
  );
  if (!onPress) return <View style={styles.row}>{body}</View>;
  return (
    <Touchable
      label={label ?? spokenRow(content)}
      onPress={press}
      busy={pending}
      disabled={disabled}
      style={styles.row}
    >
      {body}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.control, paddingVertical: spacing.md } });
