import { roadScene } from '@/dev/specimens/roadScene';
import { readOwnPapers, startReport } from '@/src/features/accidents/application/startReport';
import { saveChanges, setCurrentStep } from '@/src/features/accidents/data/draftRepository';
import { readReport } from '@/src/features/accidents/data/reportRepository';
import { markReady } from '@/src/features/accidents/data/statusRepository';
import { categoryOf, type Shot } from '@/src/features/accidents/domain/choices';
import { contentRows } from '@/src/features/accidents/domain/draftRows';
import { copyVehicle } from '@/src/features/accidents/domain/ownCopy';
import { blankParty } from '@/src/features/accidents/domain/Party';
import type { ReportContent } from '@/src/features/accidents/domain/Report';
import { sceneTimeOf } from '@/src/features/accidents/domain/sceneTime';
import { setImages } from '@/src/features/images/data/imageRepository';
import type { VaultContext } from '@/src/infrastructure/vault/Vault';
import { dayOf, plusDays } from '@/src/shared/day';

import { sealSpecimen } from './sealSpecimen';

/** Sample data: neither accident happened, and every person, company and number is made up. */
interface SampleReport {
  plate: string;
  daysAgo: number;
  clock: string;
  finished: boolean;
  content: Partial<ReportContent>;
  photos: [Shot, caption: string][];
}

const REAR_END: SampleReport = {
  plate: 'KT-482',
  daysAgo: 34,
  clock: '08:42',
  finished: true,
  content: {
    anyoneHurt: false,
    address: 'Mill Road at 4th Avenue (sample)',
    lat: 37.80437,
    lng: -122.27111,
    otherVehicleText: 'Gray van with a roof rack',
    description:
      'Sample report. I had stopped at the red light, heading north. About five seconds later the van ran into the back of my car. We both pulled over past the junction.',
    roadCondition: 'wet',
    weather: 'Light rain',
    policeAttended: true,
    officerName: 'Officer Example',
    policeAgency: 'Sample City Police',
    policeReportNo: '27-00418',
    ownImpacts: ['rear', 'rearLeft'],
    ownCondition: 'drivable',
    ownManeuvers: ['parked', 'hitFromBehind'],
    drivers: [
      {
        ...blankParty('sample-driver'),
        name: 'Jordan Example',
        phone: '(510) 555-0177',
        email: 'jordan@example.com',
        licenseNo: 'F7203366',
        plate: '6VAN093',
        insurer: 'Harborline Insurance',
        policyNo: 'HL-550921',
        vehicle: 'Ford Transit',
        color: 'Gray',
        impacts: ['front'],
        condition: 'drivable',
        maneuvers: ['hitVehicleAhead'],
      },
    ],
    witnesses: [
      {
        ...blankParty('sample-witness-1'),
        name: 'Robin Specimen',
        phone: '(510) 555-0163',
        statement: 'Was at the bus stop. The wagon was standing still when the van reached it.',
      },
      { ...blankParty('sample-witness-2'), phone: '(510) 555-0128' },
    ],
    sketch: {
      road: 'junction',
      cars: [
        { vehicle: 0, x: 182, y: 236, heading: 0 },
        { vehicle: 1, x: 180, y: 288, heading: 0 },
      ],
      strokes: [],
    },
  },
  photos: [
    ['wholeScene', 'Junction, looking north'],
    ['myDamage', 'Rear bumper, left side'],
  ],
};

const PARKING_LOT: SampleReport = {
  plate: '8MRV215',
  daysAgo: 2,
  clock: '17:15',
  finished: false,
  content: {
    anyoneHurt: false,
    address: 'Lakeside Market parking lot (sample)',
    description: 'Sample report. Came back from shopping to a dent in the right door. No note was left.',
    ownImpacts: ['right'],
    ownManeuvers: ['parked'],
    drivers: [{ ...blankParty('sample-unknown-driver'), leftScene: true, color: 'Red' }],
  },
  photos: [],
};

async function addSampleReport(context: VaultContext, sample: SampleReport) {
  const now = context.device.clock.now();
  const day = plusDays(dayOf(now), -sample.daysAgo);
  const id = await startReport(context);
  const photos = await Promise.all(
    sample.photos.map(async ([shot, caption], index) => ({
      ...(await sealSpecimen(context, roadScene(index), { printCopy: true })),
      shot,
      caption,
      category: categoryOf(shot),
    })),
  );
  await context.vault.write(async (sql) => {
    const papers = await readOwnPapers(sql);
    const vehicle = papers.vehicles.find(({ plate }) => plate === sample.plate);
    const changed = contentRows({
      ...(await readReport(sql, id)),
      ...copyVehicle(papers, vehicle?.id ?? null, day),
      ...sample.content,
      occurredAt: sceneTimeOf(new Date(`${day}T${sample.clock}`)),
    });
    await saveChanges(sql, id, { changed, removed: [] }, now);
    await setImages(sql, 'reportId', id, photos);
    await setCurrentStep(sql, id, sample.finished ? 5 : 2);
    if (sample.finished) await markReady(sql, id);
  });
}

/** Call it once the sample vehicles, papers and settings are stored. */
export async function addSampleReports(context: VaultContext): Promise<void> {
  for (const sample of [REAR_END, PARKING_LOT]) await addSampleReport(context, sample);
}
