import { Sheet } from '@/components/ui/Sheet';
import { SheetOption } from '@/components/ui/SheetOption';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

interface SlotOptionsSheetProps {
  name: string;
  onReplace(): void;
  onRemove(): void;
  onClose(): void;
}

export function SlotOptionsSheet({ name, onReplace, onRemove, onClose }: SlotOptionsSheetProps) {
  const { t } = useLocalizer();
  return (
    <Sheet visible title={name} onClose={onClose}>
      <SheetOption icon="swap-horizontal" tone="blue" title={t('images.replace')} onPress={onReplace} />
      <SheetOption
        icon="trash-can-outline"
        tone="red"
        destructive
        chevron={false}
        title={t('common.remove')}
        onPress={() => {
          onRemove();
          onClose();
        }}
      />
    </Sheet>
  );
}
