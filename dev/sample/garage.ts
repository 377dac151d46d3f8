/** Sample data: every person, company and number here is made up. Days count from today. */

export interface SamplePaper {
  type: 'registration' | 'insurance';
  number: string;
  issuer: string;
  claimsPhone?: string;
  expiresInDays: number;
  termMonths: number;
}

type SampleService = [
  daysAgo: number,
  odometer: number,
  serviceType: string,
  dollars: number,
  shop: string,
  notes?: string,
];

export interface SampleVehicle {
  details: { nickname: string; year: number; make: string; model: string; plate: string; vin: string };
  odometer: number;
  papers: SamplePaper[];
  /** Newest first. */
  services: SampleService[];
  daysBetweenReadings: number;
  /** Where given, the readings are fill-ups. */
  milesPerGallon?: number;
  schedule: { serviceType: string; everyDistance?: number; everyMonths?: number }[];
}

export const DRIVER = {
  myName: 'Alex Sample',
  myPhone: '(510) 555-0142',
  myEmail: 'alex@example.com',
  myAddress: '418 Juniper Lane, Oakland, CA',
};

export const LICENSE = { number: 'D4821937', issuer: 'California', expiresInDays: 890, termMonths: 60 };

const REGISTRATION = { type: 'registration', issuer: 'California', termMonths: 12 } as const;
const INSURANCE = {
  type: 'insurance',
  issuer: 'Northwind Mutual',
  claimsPhone: '(800) 555-0119',
  termMonths: 6,
} as const;

const FAMILY_WAGON: SampleVehicle = {
  details: {
    nickname: 'Family wagon',
    year: 2019,
    make: 'Subaru',
    model: 'Outback',
    plate: 'KT-482',
    vin: '4S4BSANC2K3204811',
  },
  odometer: 52_000,
  papers: [
    { ...REGISTRATION, number: 'R-7730418', expiresInDays: 236 },
    { ...INSURANCE, number: 'NM-204811', expiresInDays: 20 },
  ],
  services: [
    [26, 51_420, 'Oil change', 84.5, 'Mill Road Garage', '0W-20 synthetic, new filter'],
    [65, 50_310, 'Wiper blades', 32, ''],
    [111, 48_905, 'Front brakes', 462, 'Mill Road Garage', 'Pads and rotors. Rear pads are at 6 mm.'],
    [196, 46_480, 'Tire rotation', 40, 'Lakeside Tire'],
    [214, 45_960, 'Oil change', 79.9, 'Mill Road Garage'],
    [268, 44_450, 'Battery', 219, 'Mill Road Garage', 'Three-year warranty'],
    [330, 42_700, 'Air filter', 48, ''],
    [402, 40_690, 'Oil change', 79.9, 'Mill Road Garage'],
    [410, 40_470, 'Tire rotation', 40, 'Lakeside Tire'],
    [520, 37_380, 'Brake fluid', 129, 'Mill Road Garage'],
    [590, 35_410, 'Oil change', 74.5, 'Mill Road Garage'],
    [622, 34_520, 'New tires', 868, 'Lakeside Tire', 'Four all-season, with alignment'],
    [730, 31_500, 'Spark plugs', 236, 'Mill Road Garage'],
  ],
  daysBetweenReadings: 14,
  milesPerGallon: 27,
  schedule: [
    { serviceType: 'Oil change', everyDistance: 6000, everyMonths: 6 },
    { serviceType: 'Tire rotation', everyDistance: 6000 },
    { serviceType: 'Brake fluid', everyMonths: 24 },
  ],
};

const COMMUTER: SampleVehicle = {
  details: {
    nickname: 'Commuter',
    year: 2022,
    make: 'Honda',
    model: 'Civic',
    plate: '8MRV215',
    vin: '2HGFE2F59NH518302',
  },
  odometer: 31_240,
  papers: [
    { ...REGISTRATION, number: 'R-9154072', expiresInDays: 158 },
    { ...INSURANCE, number: 'NM-318650', expiresInDays: 131 },
  ],
  services: [
    [48, 30_330, 'Oil change', 69, 'Harbor Auto Care'],
    [140, 28_480, 'Tire rotation', 35, 'Lakeside Tire'],
    [295, 25_390, 'Air filter', 42.5, 'Harbor Auto Care'],
    [380, 23_680, 'Oil change', 66, 'Harbor Auto Care'],
    [505, 21_170, 'Tire rotation', 35, 'Lakeside Tire'],
    [715, 16_990, 'Oil change', 62, 'Harbor Auto Care'],
  ],
  daysBetweenReadings: 18,
  milesPerGallon: 36,
  schedule: [{ serviceType: 'Oil change', everyDistance: 7500, everyMonths: 12 }],
};

const OLD_TRUCK: SampleVehicle = {
  details: {
    nickname: 'Old truck',
    year: 2004,
    make: 'Ford',
    model: 'Ranger',
    plate: 'RNG-104',
    vin: '1FTYR10D84PA63104',
  },
  odometer: 198_600,
  papers: [{ ...REGISTRATION, number: 'R-2268931', expiresInDays: -12 }],
  services: [
    [172, 197_850, 'Oil change', 38, '', 'Done in the driveway'],
    [690, 195_400, 'Alternator', 385, 'Mill Road Garage'],
  ],
  daysBetweenReadings: 90,
  schedule: [],
};

export const GARAGE = [FAMILY_WAGON, COMMUTER, OLD_TRUCK];
