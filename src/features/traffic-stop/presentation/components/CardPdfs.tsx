import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { isPdf, type StoredImage } from '@/src/features/images/domain/StoredImage';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

/** A PDF that is the card's only file takes the picture's place. */
export function CardPdfs({ images, onView }: { images: StoredImage[]; onView(imageId: string): void }) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const pdfs = images.filter(isPdf);
  const isAlone = images.length === 1;
  return pdfs.map(({ id }, index) => {
    const label = pdfs.length > 1 ? t('trafficStop.openNumberedPdf', { number: index + 1 }) : t('trafficStop.openPdf');
    return (
      <Touchable key={id} label={label} onPress={() => onView(id)} style={[styles.tile, isAlone && styles.alone]}>
        <IconTile icon="file-pdf-box" tone="blue" size={isAlone ? 64 : 36} />
        <AppText variant="heading" color="primary">
          {label}
        </AppText>
      </Touchable>
    );
  });
}

const useStyles = makeStyles(({ colors, spacing, radii }) => ({
  tile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  alone: { flexDirection: 'column', flexWrap: 'nowrap', paddingVertical: 40 },
}));
