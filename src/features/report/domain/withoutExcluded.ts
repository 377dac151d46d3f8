import { isBlankParty, type Party } from '@/src/features/accidents/domain/Party';
import type { Report } from '@/src/features/accidents/domain/Report';

const withAnswers = (people: Party[]) => people.filter((person) => !isBlankParty(person));

/** Applied before anything is laid out, so that no part of the PDF can see what the driver left out. */
export function withoutExcluded(report: Report): Report {
  return {
    ...report,
    ...(!report.includeGps && { lat: null, lng: null }),
    ...(!report.includeMyIdentity && { myAddress: '', myLicenseNo: '' }),
    photos: report.includePhotos ? report.photos : [],
    witnesses: report.includeWitnesses ? withAnswers(report.witnesses) : [],
    passengers: withAnswers(report.passengers),
  };
}
