import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import { Icon } from './Icon';
import { RowContent, type RowContentProps, spokenRow } from './RowContent';
import { Touchable } from './Touchable';
import { usePress } from './usePress';

interface SheetOptionProps extends RowContentProps {
  onPress(): unknown;
  /** Set it on every option of a sheet that picks one: a check mark then replaces the chevrons. */
  selected?: boolean;
  disabled?: boolean;
}

export function SheetOption({ onPress, selected, disabled, ...content }: SheetOptionProps) {
  const styles = useStyles();
  const { press, pending } = usePress(onPress);
  const picks = selected !== undefined;
  return (
    <Touchable
      role={picks ? 'radio' : 'button'}
      label={spokenRow(content)}
      aria-checked={selected}
      busy={pending}
      disabled={disabled}
      onPress={press}
      style={[styles.option, selected && styles.selected]}
    >
      <RowContent tileSize={44} chevron={!picks && !content.trailing} {...content} />
      {selected && <Icon name="check-circle" size={22} color="primary" />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.infoTint },
}));
