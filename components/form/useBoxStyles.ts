import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

/** The filled, bordered box of a text, date or time field. */
export const useBoxStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  withIcon: { paddingLeft: spacing.md },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error },
  focusedInvalid: { boxShadow: `inset 0 0 0 1px ${colors.error}` },
}));
