import { useState } from 'react';

import { Fold } from '@/components/ui/Fold';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

import { documentTitle } from '../../domain/labels';
import { papersOf } from '../../domain/papers';
import { standingsOn } from '../../domain/renewals';
import { servesVehicle, type VaultDocument } from '../../domain/VaultDocument';
import { DOCUMENT_LOOKS } from '../documentLook';
import { validityLine } from '../expiryWords';
import { AddDocumentSheet } from './AddDocumentSheet';
import { GapBanner } from './GapBanner';
import { PaperRow } from './PaperRow';

/** A vehicle's papers: those in force, renewals that are yet to start, and past ones. */
export function VehicleDocuments({ vehicleId, documents }: { vehicleId: string; documents: VaultDocument[] }) {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const today = useToday();
  const navigation = useAppNavigation();
  const [adding, setAdding] = useState(false);
  const own = documents.filter((document) => servesVehicle(document, vehicleId));
  const standings = standingsOn(own, today);
  const upcoming = standings.flatMap((standing) => standing.upcoming);
  const past = standings.flatMap((standing) => [...standing.past].reverse());

  const documentRow = (document: VaultDocument, subtitle: string) => (
    <Row
      key={document.id}
      icon={DOCUMENT_LOOKS[document.type].icon}
      tone="gray"
      tileSize={40}
      title={documentTitle(document, t)}
      subtitle={subtitle}
      onPress={() => navigation.navigate('DocumentForm', { documentId: document.id })}
    />
  );

  return (
    <>
      {standings.map(({ current, gap }) => (
        <GapBanner key={current.id} gap={gap} document={current} />
      ))}
      <RowGroup title={t('documents.title')}>
        {papersOf(standings, vehicleId).map((paper) => (
          <PaperRow key={paper.standing?.current.id ?? paper.type} paper={paper} />
        ))}
        <Row icon="plus" tone="primary" tileSize={40} title={t('documents.add')} onPress={() => setAdding(true)} />
      </RowGroup>
      {upcoming.length > 0 && (
        <RowGroup title={t('documents.renew.upcoming')}>
          {upcoming.map((document) => documentRow(document, validityLine(document, today, localizer)))}
        </RowGroup>
      )}
      {past.length > 0 && (
        <Fold label={t('documents.renew.past', { count: past.length })}>
          <RowGroup>
            {past.map((document) =>
              documentRow(
                document,
                document.expiresOn
                  ? t('documents.validity.until', { date: format.day(document.expiresOn) })
                  : document.number,
              ),
            )}
          </RowGroup>
        </Fold>
      )}
      {adding && <AddDocumentSheet documents={own} vehicleId={vehicleId} onClose={() => setAdding(false)} />}
    </>
  );
}
