import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import type { ImportFlow, ImportState, Preview } from '../../application/ImportFlow';
import type { PickedLog } from '../../application/pickLogFile';
import { rowsOf } from '../../domain/ImportPlan';
import { openAboutAmounts } from '../../domain/openQuestion';
import { MAX_VEHICLES } from '../../domain/targets';
import { ColumnQuestions } from './ColumnQuestions';
import { EntryRow } from './EntryRow';
import { FileQuestions } from './FileQuestions';
import { FoundEntries } from './FoundEntries';
import { PagedRows } from './PagedRows';
import { RowRemarks } from './RowRemarks';
import { VehicleQuestion } from './VehicleQuestion';

interface ImportPreviewProps extends Pick<ImportState, 'answers' | 'plates'> {
  flow: ImportFlow;
  file: PickedLog;
  preview: Preview;
}

export function ImportPreview({ flow, file, preview, answers, plates }: ImportPreviewProps) {
  const { t } = useLocalizer();
  const { targets } = preview.plan;
  return (
    <>
      <RowGroup>
        <Row
          icon="file-delimited"
          tone="green"
          title={file.name}
          subtitle={t(`transfer.sources.${file.source}`)}
          value={t('transfer.changeFile')}
          onPress={flow.pickFile}
        />
      </RowGroup>
      <ColumnQuestions columns={file.columns} answers={answers} onAnswer={flow.answer} />
      {targets.length > 0 && targets.length <= MAX_VEHICLES && (
        <RowGroup title={t('transfer.vehicle.title')}>
          {targets.map((target) => (
            <VehicleQuestion
              key={target.key}
              target={target}
              plate={plates[target.key]}
              mayLeaveOut={targets.length > 1}
              onChoose={(to) => flow.answer({ destinations: { ...answers.destinations, [target.key]: to } })}
              onTypePlate={(plate) => flow.typePlate(target.key, plate)}
            />
          ))}
        </RowGroup>
      )}
      <FileQuestions preview={preview} answers={answers} onAnswer={flow.answer} />
      <Findings preview={preview} />
    </>
  );
}

function Findings({ preview: { history, answers, plan, summary, open } }: { preview: Preview }) {
  const { t } = useLocalizer();
  const withCosts = !openAboutAmounts(history, answers);
  const isRepeat = plan.skipped.some(({ reason }) => reason === 'duplicate');
  return (
    <>
      {summary.count > 0 && <FoundEntries title={t('transfer.found.title')} summary={summary} withCosts={withCosts} />}
      {summary.count === 0 && !open && (
        <Banner
          variant={isRepeat ? 'success' : 'warning'}
          message={t(`transfer.found.${isRepeat ? 'nothingNew' : 'nothing'}`)}
        />
      )}
      <RowRemarks plan={plan} />
      <PagedRows title={t('transfer.found.entries')} items={rowsOf(plan)}>
        {(entry) => <EntryRow entry={entry} withCost={withCosts} />}
      </PagedRows>
    </>
  );
}
