import { Sheet } from '@/components/ui/Sheet';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

export function QuickActionsSheet({ onClose }: { onClose(): void }) {
  const { t } = useLocalizer();
  return (
    <Sheet visible title={t('shell.quickActions.title')} onClose={onClose}>
      {null}
    </Sheet>
  );
}
