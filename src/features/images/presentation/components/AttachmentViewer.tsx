import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import type { SlotImage } from '../../domain/slots';
import { isPdf } from '../../domain/StoredImage';
import { imageName } from '../imageName';
import { FullScreen } from './FullScreen';
import { PdfStage } from './PdfStage';
import { ZoomStage } from './ZoomStage';

interface AttachmentViewerProps {
  images: SlotImage[];
  startId: string;
  /** What the images belong to. */
  title: string;
  onClose(): void;
}

/** Shows pictures and PDFs full screen, one at a time and read-only, for as long as it is mounted. */
export function AttachmentViewer({ images, startId, title, onClose }: AttachmentViewerProps) {
  const { t } = useLocalizer();
  const [index, setIndex] = useState(() => images.findIndex(({ id }) => id === startId));
  const image = images[index];
  if (!image) return null;

  const label = t('images.ofOwner', { owner: title, image: imageName(t, image, images) });
  const paging = images.length > 1 && (
    <>
      <IconButton
        icon="chevron-left"
        label={t('images.previous')}
        disabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <IconButton
        icon="chevron-right"
        label={t('images.following')}
        disabled={index === images.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </>
  );
  return (
    <FullScreen title={paging ? label : title} onClose={onClose} action={paging}>
      {isPdf(image) ? (
        <PdfStage key={image.id} pdf={image} label={label} />
      ) : (
        <ZoomStage key={image.id} image={image} label={label} />
      )}
    </FullScreen>
  );
}
