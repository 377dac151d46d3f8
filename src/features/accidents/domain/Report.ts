import { z } from 'zod/v3';

import { sketchSchema } from '@/src/features/diagrams/domain/Sketch';
import type { StoredImage } from '@/src/features/images/domain/StoredImage';
import type { Day } from '@/src/shared/day';
import { optionalText } from '@/src/shared/fieldRules';

import { PHOTO_CATEGORIES, ROAD_CONDITIONS, SHOTS, type ReportStatus } from './choices';
import { partySchema } from './Party';

export const MAX_PHOTOS = 30;

/** Null while unanswered. */
const yesOrNo = () => z.nullable(z.boolean());

/** The answers that a report has one of. */
export const detailsSchema = z.object({
  /** A `SceneTime`. */
  occurredAt: z.nullable(z.string()),
  anyoneHurt: yesOrNo(),
  address: optionalText(),
  lat: z.nullable(z.number()),
  lng: z.nullable(z.number()),
  otherVehicleText: optionalText('notes'),
  propertyDamage: optionalText('notes'),

  // The report's own copy of the driver, vehicle and policy: later changes in the vault do not reach it.
  myName: optionalText(),
  myPhone: optionalText(),
  myEmail: optionalText(),
  myAddress: optionalText(),
  myLicenseNo: optionalText(),
  /** Where the copy came from; that vehicle may be gone. Null for a rental or borrowed car. */
  ownVehicleId: z.nullable(z.string()),
  /** Year, make and model. */
  ownVehicle: optionalText('notes'),
  ownPlate: optionalText(),
  ownVin: optionalText(),
  /** The rental company or lender. */
  ownOwner: optionalText(),
  ownInsurer: optionalText(),
  ownPolicyNo: optionalText(),
  ownClaimsPhone: optionalText(),
  ownImpacts: partySchema.shape.impacts,
  ownCondition: partySchema.shape.condition,
  ownManeuvers: partySchema.shape.maneuvers,

  description: optionalText('notes'),
  roadCondition: z.nullable(z.enum(ROAD_CONDITIONS)),
  weather: optionalText(),
  policeAttended: yesOrNo(),
  officerName: optionalText(),
  policeAgency: optionalText(),
  /** Can be given without attendance. */
  policeReportNo: optionalText(),
  claimNo: optionalText(),

  includePhotos: z.boolean(),
  includeWitnesses: z.boolean(),
  includeGps: z.boolean(),
  /** `myAddress` and `myLicenseNo`. */
  includeMyIdentity: z.boolean(),
});

export const photoLabelSchema = z.object({
  caption: optionalText(),
  category: z.enum(PHOTO_CATEGORIES),
  shot: z.nullable(z.enum(SHOTS)),
});

export const contentSchema = detailsSchema.extend({
  /** `drivers[i]` is vehicle i + 1 of the sketch. */
  drivers: z.array(partySchema),
  witnesses: z.array(partySchema),
  /** Passengers and injured people. */
  passengers: z.array(partySchema),
  sketch: sketchSchema,
});

export type ReportDetails = z.infer<typeof detailsSchema>;
export type ReportContent = z.infer<typeof contentSchema>;
export type PhotoLabel = z.infer<typeof photoLabelSchema>;
export type ReportPhoto = StoredImage & PhotoLabel & { position: number };

export interface Report extends ReportContent {
  id: string;
  status: ReportStatus;
  /** From 1 to 5. */
  currentStep: number;
  createdAt: string;
  updatedAt: string;
  sharedAt: string | null;
  /** The morning on which to be reminded to tell the insurer. */
  insurerReminderOn: Day | null;
  photos: ReportPhoto[];
}

export type ReportSummary = Pick<Report, 'id' | 'status' | 'currentStep' | 'occurredAt' | 'address'>;
