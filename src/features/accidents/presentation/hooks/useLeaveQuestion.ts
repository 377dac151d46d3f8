import { usePreventRemove, type NavigationAction } from '@react-navigation/native';

import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

import type { Autosave } from '../../application/Autosave';
import { usePhotoIntake } from './usePhotoIntake';

/** Leaving tries once more to save, and asks only if something would still be lost. */
export function useLeaveQuestion(autosave: Autosave) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const intake = usePhotoIntake();
  const confirm = useConfirm();
  const holdsPhotos = () => intake.state.get().held.length > 0;

  const leave = useAction(async (action: NavigationAction) => {
    if (holdsPhotos()) await intake.retry();
    const mayLeave =
      ((await autosave.save()) && !holdsPhotos()) ||
      (await confirm({
        title: t('accidents.leave.title'),
        message: t('accidents.leave.message'),
        confirmLabel: t('accidents.leave.confirm'),
        cancelLabel: t('accidents.leave.cancel'),
        destructive: true,
      }));
    if (!mayLeave) return;
    await intake.discard();
    navigation.dispatch(action);
  });

  usePreventRemove(true, ({ data }) => leave.run(data.action));
}
