import { plusDays, type Day } from '@/src/shared/day';

import { documentStatus, type DocumentStatus } from './status';
import { DOCUMENT_TYPES, servesVehicle, type DocumentType, type VaultDocument } from './VaultDocument';

/** The first and last day that neither a document nor its renewal covers. */
export interface CoverGap {
  from: Day;
  to: Day;
}

/** How one paper, with all its renewals, stands on a day. */
export interface Standing {
  /** The one to show: the latest that has started. It may have expired. */
  current: VaultDocument;
  /** The one whose expiry ends the unbroken cover: `current`, or a renewal that follows on without a gap. */
  lastCovering: VaultDocument;
  status: DocumentStatus;
  /** Between `lastCovering` and a later renewal. */
  gap: CoverGap | null;
  past: VaultDocument[];
  upcoming: VaultDocument[];
}

export function coverGap(earlier: { expiresOn: Day | null }, renewal: { startsOn: Day | null }): CoverGap | null {
  if (!earlier.expiresOn || !renewal.startsOn) return null;
  const from = plusDays(earlier.expiresOn, 1);
  return from < renewal.startsOn ? { from, to: plusDays(renewal.startsOn, -1) } : null;
}

const sortKey = ({ type, startsOn, createdAt }: VaultDocument) =>
  `${DOCUMENT_TYPES.indexOf(type)} ${startsOn ?? ''} ${createdAt}`;

/** Each paper with its renewals, earliest first. The papers are in the order of their kinds. */
export function inSeries(documents: VaultDocument[]): VaultDocument[][] {
  const series = new Map<string, VaultDocument[]>();
  const sorted = [...documents].sort((a, b) => Number(sortKey(a) > sortKey(b)) - Number(sortKey(a) < sortKey(b)));
  for (const document of sorted) series.set(document.seriesId, [...(series.get(document.seriesId) ?? []), document]);
  return [...series.values()];
}

function endsCover(document: VaultDocument, index: number, series: VaultDocument[]): boolean {
  const renewal = series[index + 1];
  return !renewal || coverGap(document, renewal) !== null;
}

function standingOf(series: VaultDocument[], day: Day): Standing[] {
  const started = series.findLastIndex(({ startsOn }) => !startsOn || startsOn <= day);
  const past = series.slice(0, Math.max(0, started));
  const ahead = series.slice(past.length);
  const [current, ...upcoming] = ahead;
  const [lastCovering, afterGap] = ahead.slice(ahead.findIndex(endsCover));
  if (!current || !lastCovering) return [];
  const gap = afterGap ? coverGap(lastCovering, afterGap) : null;
  return [{ current, lastCovering, status: documentStatus(lastCovering, day), gap, past, upcoming }];
}

/** One standing for each paper, in the order of their kinds. */
export const standingsOn = (documents: VaultDocument[], day: Day): Standing[] =>
  inSeries(documents).flatMap((series) => standingOf(series, day));

/** The license and the vehicle's own papers as they stood on a day. An expired one stays until its renewal starts. */
export const documentsInForce = (documents: VaultDocument[], vehicleId: string | null, day: Day): VaultDocument[] =>
  standingsOn(documents, day)
    .map(({ current }) => current)
    .filter((document) => servesVehicle(document, vehicleId));

export const documentInForce = (documents: VaultDocument[], type: DocumentType, vehicleId: string | null, day: Day) =>
  documentsInForce(documents, vehicleId, day).find((document) => document.type === type);

/** The documents whose expiry is worth a warning: no renewal follows, or one follows only after a gap. */
export const documentsEndingCover = (documents: VaultDocument[]): VaultDocument[] =>
  inSeries(documents).flatMap((series) => series.filter(endsCover));
