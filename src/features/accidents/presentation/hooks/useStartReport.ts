import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

import { useStartReportMutation } from '../../application/reportsApi';

/** Makes a draft and opens the wizard on it. Rejects with a `Problem`, which a button shows. */
export function useStartReport(): () => Promise<void> {
  const navigation = useAppNavigation();
  const [startReport] = useStartReportMutation();
  return async () => {
    // A second tap can land while the wizard slides in.
    if (!navigation.isFocused()) return;
    navigation.navigate('ReportWizard', { reportId: await startReport().unwrap() });
  };
}
