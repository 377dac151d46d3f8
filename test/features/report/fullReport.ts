import { blankParty } from '@/src/features/accidents/domain/Party';
import { approachArrow } from '@/src/features/diagrams/domain/sketchEdits';

export const party = (id, answers = {}) => ({ ...blankParty(id), ...answers });

const cars = [
  { vehicle: 0, x: 186, y: 180, heading: 0 },
  { vehicle: 1, x: 186, y: 234, heading: 0 },
];

/** An invented crash with every question answered. */
export const FULL_REPORT = {
  occurredAt: '2027-01-07T08:42:00-08:00',
  anyoneHurt: true,
  address: 'Mill Road at 4th Avenue, Springfield',
  lat: 45.523064,
  lng: -122.676483,
  otherVehicleText: 'Ladder rack and a plumber’s sign on the door',
  propertyDamage: 'A bent bollard on the corner',
  myName: 'Dana Whitfield',
  myPhone: '555-0142',
  myEmail: 'dana@example.com',
  myAddress: '12 Alder Lane, Springfield',
  myLicenseNo: 'D4410982',
  ownVehicleId: null,
  ownVehicle: '2019 Subaru Outback',
  ownPlate: 'KT-482',
  ownVin: '4S4BSANC5K3204811',
  ownOwner: 'Fairway Leasing',
  ownInsurer: 'Northwind Mutual',
  ownPolicyNo: 'NM-204811',
  ownClaimsPhone: '800-555-0199',
  ownImpacts: ['rear', 'rearLeft'],
  ownCondition: 'drivable',
  ownManeuvers: ['hitFromBehind', 'parked'],
  description: 'I had stopped for a pedestrian.\n\nThe van behind me braked late and slid into my bumper.',
  roadCondition: 'wet',
  weather: 'Light rain',
  policeAttended: true,
  officerName: 'R. Okafor',
  policeAgency: 'Springfield Police',
  policeReportNo: '27-00418',
  claimNo: 'CL-88231',
  includePhotos: true,
  includeWitnesses: true,
  includeGps: true,
  includeMyIdentity: true,
  drivers: [
    party('van', {
      name: 'Işıl Çağlayan',
      phone: '555-0177',
      email: 'isil@example.com',
      licenseNo: 'C7781203',
      plate: '7XYZ190',
      insurer: 'Harbor Casualty',
      policyNo: 'HC-55021',
      vehicle: '2016 Ford Transit',
      color: 'Gray',
      address: '88 Quarry Street, Riverton',
      owner: 'Riverton Plumbing',
      impacts: ['front'],
      condition: 'towed',
      maneuvers: ['hitVehicleAhead'],
    }),
  ],
  witnesses: [party('walker', { name: '王秀英', phone: '555-0163', statement: 'The wagon was standing still.' })],
  passengers: [
    party('son', {
      name: 'Theo Whitfield',
      phone: '555-0128',
      involvement: 'myVehicle',
      hurt: true,
      injuries: 'Stiff neck',
    }),
  ],
  sketch: { road: 'junction', cars, strokes: [approachArrow(cars[1])] },
};
