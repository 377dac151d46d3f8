import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import type { StoredImage } from '../../domain/StoredImage';
import { FullScreen } from './FullScreen';
import { PdfStage } from './PdfStage';
import { Toolbar } from './Toolbar';

interface PdfConfirmationProps {
  pdf: StoredImage;
  onConfirm(): void;
  onChooseAnother(): void;
  onClose(): void;
}

/** Opens a new PDF as a traffic stop would, so that one that won't open is found now. */
export function PdfConfirmation({ pdf, onConfirm, onChooseAnother, onClose }: PdfConfirmationProps) {
  const { t } = useLocalizer();
  return (
    <FullScreen title={t('images.pdf.check')} onClose={onClose}>
      <PdfStage
        pdf={pdf}
        label={t('images.source.pdf')}
        footer={(status) =>
          status === 'failed' ? (
            <Toolbar>
              <Button label={t('images.pdf.chooseAnother')} onPress={onChooseAnother} />
            </Toolbar>
          ) : (
            <Toolbar>
              <AppText variant="note" color="secondary" align="center">
                {t('images.pdf.question')}
              </AppText>
              <Button label={t('images.pdf.use')} disabled={status !== 'open'} onPress={onConfirm} />
            </Toolbar>
          )
        }
      />
    </FullScreen>
  );
}
