import { Button } from '@/components/ui/Button';
import { isPdf, type StoredImage } from '@/src/features/images/domain/StoredImage';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

export function CardPdfs({ images, onView }: { images: StoredImage[]; onView(imageId: string): void }) {
  const { t } = useLocalizer();
  const pdfs = images.filter(isPdf);
  return pdfs.map(({ id }, index) => (
    <Button
      key={id}
      icon="file-pdf-box"
      label={pdfs.length > 1 ? t('trafficStop.openNumberedPdf', { number: index + 1 }) : t('trafficStop.openPdf')}
      onPress={() => onView(id)}
    />
  ));
}
