import { z } from 'zod/v3';

import { impactPointsSchema } from '@/src/features/diagrams/domain/ImpactPoint';
import { optionalText } from '@/src/shared/fieldRules';

import { INVOLVEMENTS, MANEUVERS, VEHICLE_CONDITIONS } from './choices';

/** Anyone else at the scene. Nothing is required and no format is checked: a draft saves whatever is there. */
export const partySchema = z.object({
  id: z.string(),
  name: optionalText(),
  phone: optionalText(),

  // Other drivers
  email: optionalText(),
  licenseNo: optionalText(),
  plate: optionalText(),
  insurer: optionalText(),
  policyNo: optionalText(),
  vehicle: optionalText(),
  color: optionalText(),
  address: optionalText(),
  /** Of the vehicle, if that is not the driver. */
  owner: optionalText(),
  /** The driver is unknown and left the scene. */
  leftScene: z.boolean(),
  impacts: impactPointsSchema,
  condition: z.nullable(z.enum(VEHICLE_CONDITIONS)),
  maneuvers: z.array(z.enum(MANEUVERS)),

  // Witnesses
  statement: optionalText('notes'),

  // Passengers and injured people
  involvement: z.nullable(z.enum(INVOLVEMENTS)),
  hurt: z.nullable(z.boolean()),
  injuries: optionalText('notes'),
});

export type Party = z.infer<typeof partySchema>;

/** A report's lists of people, with the kind that each is stored as. */
export const PARTY_KINDS = { drivers: 'driver', witnesses: 'witness', passengers: 'passenger' } as const;

export type PartyList = keyof typeof PARTY_KINDS;

export const PARTY_LISTS = Object.keys(PARTY_KINDS) as PartyList[];

export const blankParty = (id: string): Party => ({
  id,
  name: '',
  phone: '',
  email: '',
  licenseNo: '',
  plate: '',
  insurer: '',
  policyNo: '',
  vehicle: '',
  color: '',
  address: '',
  owner: '',
  leftScene: false,
  impacts: [],
  condition: null,
  maneuvers: [],
  statement: '',
  involvement: null,
  hurt: null,
  injuries: '',
});

/** An answer of "No" is an answer. */
export function isBlank(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() === '';
  return value === null || (Array.isArray(value) && value.length === 0);
}

/** Wholly empty people stay in the draft, and are left out of counts and the PDF. */
export const isBlankParty = ({ id, leftScene, ...answers }: Party): boolean =>
  !leftScene && Object.values(answers).every(isBlank);

export const countPeople = (people: Party[]) => people.filter((person) => !isBlankParty(person)).length;
