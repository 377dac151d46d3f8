import { documentInForce } from '@/src/features/documents/domain/renewals';
import type { VaultDocument } from '@/src/features/documents/domain/VaultDocument';
import { vehicleDescription, type Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import type { Day } from '@/src/shared/day';

import type { ReportDetails } from './Report';

/** What a report takes its own copy from. */
export interface OwnPapers {
  vehicles: Vehicle[];
  documents: VaultDocument[];
}

export const policyOn = ({ documents }: OwnPapers, vehicleId: string | null, day: Day) =>
  documentInForce(documents, 'insurance', vehicleId, day);

const copyPolicy = (policy?: VaultDocument) => ({
  ownInsurer: policy?.issuer ?? '',
  ownPolicyNo: policy?.number ?? '',
  ownClaimsPhone: policy?.claimsPhone ?? '',
});

/** Without a vehicle, the blank fields of a rental or borrowed car. */
export function copyVehicle(papers: OwnPapers, vehicleId: string | null, day: Day) {
  const vehicle = papers.vehicles.find(({ id }) => id === vehicleId);
  return {
    ownVehicleId: vehicleId,
    ownVehicle: vehicle ? vehicleDescription(vehicle) : '',
    ownPlate: vehicle?.plate ?? '',
    ownVin: vehicle?.vin ?? '',
    ownOwner: '',
    ...copyPolicy(policyOn(papers, vehicleId, day)),
  };
}

/** False once the driver has typed over the copy, or the vault has moved on: replacing it would then lose something. */
export const holdsCopy = (details: ReportDetails, copy: Partial<ReportDetails>): boolean =>
  Object.entries(copy).every(([name, value]) => details[name as keyof ReportDetails] === value);

/** A corrected date brings the policy of that day, unless the report's copy is no longer the vault's. */
export function policyAfterRedating(papers: OwnPapers, details: ReportDetails, day: Day) {
  const isFromVault = papers.documents.some(
    (policy) =>
      policy.type === 'insurance' &&
      policy.vehicleId === details.ownVehicleId &&
      holdsCopy(details, copyPolicy(policy)),
  );
  return isFromVault ? copyPolicy(policyOn(papers, details.ownVehicleId, day)) : {};
}
