import { blankParty, isBlank, isBlankParty, type Party } from '@/src/features/accidents/domain/Party';
import type { Report } from '@/src/features/accidents/domain/Report';

export interface InvolvedVehicle extends Party {
  /** Its place in the report, which gives its letter: 0 is the driver's own. */
  place: number;
  vin: string;
  claimsPhone: string;
}

/** The driver's own vehicle and the others in one shape, without those that nothing is known of. */
export function involvedVehicles(report: Report): InvolvedVehicle[] {
  const own: InvolvedVehicle = {
    ...blankParty(report.id),
    place: 0,
    name: report.myName,
    phone: report.myPhone,
    email: report.myEmail,
    address: report.myAddress,
    licenseNo: report.myLicenseNo,
    vehicle: report.ownVehicle,
    plate: report.ownPlate,
    vin: report.ownVin,
    owner: report.ownOwner,
    insurer: report.ownInsurer,
    policyNo: report.ownPolicyNo,
    claimsPhone: report.ownClaimsPhone,
    impacts: report.ownImpacts,
    condition: report.ownCondition,
    maneuvers: report.ownManeuvers,
  };
  const others = report.drivers.map((driver, index) => ({ ...driver, place: index + 1, vin: '', claimsPhone: '' }));
  return [own, ...others].filter(
    ({ place, vin, claimsPhone, ...party }) => !isBlankParty(party) || !isBlank(vin + claimsPhone),
  );
}
