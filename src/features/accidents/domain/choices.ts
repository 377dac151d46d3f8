// Each choice is named by the string `accidents.<list>.<choice>`, such as `accidents.road.wet`.

export const ROAD_CONDITIONS = ['dry', 'wet', 'snow', 'ice', 'gravel', 'other'] as const;

export const VEHICLE_CONDITIONS = ['drivable', 'towed'] as const;

/** Covers the 17 circumstances of the European Accident Statement, in its order, with both sides of a rear-end crash. */
export const MANEUVERS = [
  'parked',
  'leavingSpace',
  'parking',
  'leavingLot',
  'enteringLot',
  'enteringRoundabout',
  'onRoundabout',
  'hitFromBehind',
  'hitVehicleAhead',
  'otherLane',
  'changingLanes',
  'overtaking',
  'turningRight',
  'turningLeft',
  'reversing',
  'oncomingLane',
  'fromRight',
  'ignoredSignal',
] as const;

export const INVOLVEMENTS = ['myVehicle', 'otherVehicle', 'onFoot', 'cycling'] as const;

export const PHOTO_CATEGORIES = ['scene', 'damage'] as const;

export const SHOTS = ['wholeScene', 'myDamage', 'theirDamage', 'theirPlate', 'theirInsurance'] as const;

export const STATUSES = ['draft', 'ready', 'shared'] as const;

export const STEPS = ['scene', 'people', 'photos', 'notes', 'review'] as const;

export type Maneuver = (typeof MANEUVERS)[number];
export type Shot = (typeof SHOTS)[number];
export type ReportStatus = (typeof STATUSES)[number];
export type Step = (typeof STEPS)[number];

export const categoryOf = (shot: Shot | null): (typeof PHOTO_CATEGORIES)[number] =>
  shot === 'myDamage' || shot === 'theirDamage' ? 'damage' : 'scene';

/** Counted from 0. */
export const stepAt = (index: number): Step => STEPS[index] ?? 'scene';
