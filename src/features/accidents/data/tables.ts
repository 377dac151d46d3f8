import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ImpactPoint } from '@/src/features/diagrams/domain/ImpactPoint';
import type { Sketch } from '@/src/features/diagrams/domain/Sketch';
import { flag, words } from '@/src/infrastructure/database/columns';

import { INVOLVEMENTS, ROAD_CONDITIONS, SHOTS, STATUSES, VEHICLE_CONDITIONS, type Maneuver } from '../domain/choices';

/** NULL while unanswered. */
const yesOrNo = () => integer({ mode: 'boolean' });

const ticks = <Choice>() => text({ mode: 'json' }).$type<Choice[]>().notNull().default([]);

export const reports = sqliteTable('reports', {
  id: text().primaryKey(),
  status: text({ enum: STATUSES }).notNull().default('draft'),
  currentStep: integer().notNull().default(1),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  sharedAt: text(),
  /** When an earlier version was shared: what undoing the last share goes back to. */
  earlierSharedAt: text(),
  insurerReminderOn: text(),
  /** Set while a picker is open for this report, so that its photo is claimed even if Android destroys the app. */
  awaitedShot: text({ enum: ['any', ...SHOTS] }),

  occurredAt: text(),
  anyoneHurt: yesOrNo(),
  address: words(),
  lat: real(),
  lng: real(),
  otherVehicleText: words(),
  propertyDamage: words(),

  myName: words(),
  myPhone: words(),
  myEmail: words(),
  myAddress: words(),
  myLicenseNo: words(),
  /** No foreign key: deleting the vehicle changes no report. */
  ownVehicleId: text(),
  ownVehicle: words(),
  ownPlate: words(),
  ownVin: words(),
  ownOwner: words(),
  ownInsurer: words(),
  ownPolicyNo: words(),
  ownClaimsPhone: words(),
  ownImpacts: ticks<ImpactPoint>(),
  ownCondition: text({ enum: VEHICLE_CONDITIONS }),
  ownManeuvers: ticks<Maneuver>(),

  description: words(),
  roadCondition: text({ enum: ROAD_CONDITIONS }),
  weather: words(),
  policeAttended: yesOrNo(),
  officerName: words(),
  policeAgency: words(),
  policeReportNo: words(),
  claimNo: words(),

  includePhotos: flag(true),
  includeWitnesses: flag(true),
  includeGps: flag(false),
  includeMyIdentity: flag(false),
});

export const parties = sqliteTable(
  'parties',
  {
    id: text().primaryKey(),
    reportId: text()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    kind: text({ enum: ['driver', 'witness', 'passenger'] }).notNull(),
    position: integer().notNull(),
    name: words(),
    phone: words(),
    email: words(),
    licenseNo: words(),
    plate: words(),
    insurer: words(),
    policyNo: words(),
    vehicle: words(),
    color: words(),
    address: words(),
    owner: words(),
    leftScene: flag(false),
    impacts: ticks<ImpactPoint>(),
    condition: text({ enum: VEHICLE_CONDITIONS }),
    maneuvers: ticks<Maneuver>(),
    statement: words(),
    involvement: text({ enum: INVOLVEMENTS }),
    hurt: yesOrNo(),
    injuries: words(),
  },
  (table) => [index('parties_by_report').on(table.reportId)],
);

/** Apart from its report, so that a keystroke does not rewrite a long drawing. */
export const sketches = sqliteTable('sketches', {
  reportId: text()
    .primaryKey()
    .references(() => reports.id, { onDelete: 'cascade' }),
  drawing: text({ mode: 'json' }).$type<Sketch>().notNull(),
});
