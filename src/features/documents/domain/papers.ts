import type { Standing } from './renewals';
import { CORE_TYPES, isCoreType, servesVehicle, type DocumentTarget, type DocumentType } from './VaultDocument';

/** A kind of document that a vehicle has, or could have. */
export interface Paper<Type extends DocumentType = DocumentType> {
  type: Type;
  standing?: Standing;
  /** Opens the one in force, or else a new one. */
  target: DocumentTarget;
}

export function paperOf<Type extends DocumentType>(
  standings: Standing[],
  type: Type,
  vehicleId: string | null,
): Paper<Type> {
  // A driver can have any number of documents with titles of their own.
  const standing = standings.find(
    ({ current }) => type !== 'other' && current.type === type && servesVehicle(current, vehicleId),
  );
  return { type, standing, target: standing ? { documentId: standing.current.id } : { type, vehicleId } };
}

export const neededPapers = (standings: Standing[], vehicleId: string) =>
  CORE_TYPES.map((type) => paperOf(standings, type, vehicleId));

/** What expired first, or else what expires next. */
export function mostUrgent(standings: Standing[]): Standing | undefined {
  const [earliest] = standings.flatMap(({ lastCovering }) => lastCovering.expiresOn ?? []).sort();
  return standings.find(({ lastCovering }) => lastCovering.expiresOn === earliest);
}

/** The three that are needed, present or not, and then the further kinds that the vehicle has. */
export const papersOf = (standings: Standing[], vehicleId: string): Paper[] => [
  ...neededPapers(standings, vehicleId),
  ...standings
    .filter(({ current }) => current.vehicleId === vehicleId && !isCoreType(current.type))
    .map((standing) => ({ type: standing.current.type, standing, target: { documentId: standing.current.id } })),
];
