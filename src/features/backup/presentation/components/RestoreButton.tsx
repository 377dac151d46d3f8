import { Button, type ButtonVariant } from '@/components/ui/Button';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { useBegin } from '../hooks/useBegin';

export function RestoreButton({ variant = 'text' }: { variant?: ButtonVariant }) {
  const { t } = useLocalizer();
  const begin = useBegin();
  return <Button variant={variant} icon="backup-restore" label={t('backup.restore.title')} onPress={begin.restore} />;
}
