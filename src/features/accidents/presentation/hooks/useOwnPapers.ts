import { useOwnPapersQuery } from '../../application/reportsApi';
import type { OwnPapers } from '../../domain/ownCopy';

const NONE: OwnPapers = { vehicles: [], documents: [] };

/** If the vehicles cannot be read, the report goes on and the car can be typed in. */
export const useOwnPapers = (): OwnPapers => useOwnPapersQuery().data ?? NONE;
