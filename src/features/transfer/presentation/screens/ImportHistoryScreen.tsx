import { usePreventRemove } from '@react-navigation/native';

import { BarHeader } from '@/components/ui/BarHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';
import { ignore } from '@/src/shared/queue';

import { ImportDone } from '../components/ImportDone';
import { ImportFooter } from '../components/ImportFooter';
import { ImportPreview } from '../components/ImportPreview';
import { ImportProgress } from '../components/ImportProgress';
import { ImportStart } from '../components/ImportStart';
import { useImportFlow } from '../hooks/useImportFlow';

export function ImportHistoryScreen({ route }: ScreenProps<'ImportHistory'>) {
  const { t } = useLocalizer();
  const { flow, state, save } = useImportFlow(route.params.vehicleId);
  const { file, preview, answers, plates, result, work, problem } = state;
  const header = <BarHeader title={t('transfer.import.title')} />;
  // A failure must not go unseen.
  usePreventRemove(work === 'saving', ignore);

  if (result) return <ImportDone header={header} result={result} problem={problem} onPickFile={flow.pickFile} />;

  if (work === 'saving' || (work && !preview)) {
    const title = t(`transfer.work.${work}`);
    return (
      <Screen header={header}>
        <EmptyState icon="tray-arrow-down" tone="green" title={title} message={file?.name}>
          <ImportProgress label={title} progress={flow.progress} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      layout="form"
      header={header}
      footer={
        <>
          <ProblemBanner error={problem} />
          {preview ? (
            <ImportFooter preview={preview} plates={plates} work={work} progress={flow.progress} onImport={save} />
          ) : (
            <Button icon="folder-open" label={t('transfer.start.choose')} onPress={flow.pickFile} />
          )}
        </>
      }
    >
      {file && preview ? (
        <ImportPreview flow={flow} file={file} preview={preview} answers={answers} plates={plates} />
      ) : (
        <ImportStart />
      )}
    </Screen>
  );
}
