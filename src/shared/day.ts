import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as YYYY-MM-DD. It is the same day in every time zone, and days compare as text. */
export type Day = string;

export const isDay = (text: string): boolean => /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));

/** The local day on which an instant falls. */
export const dayOf = (instant: Date): Day => formatISO(instant, { representation: 'date' });

/** The instant at which a local clock shows this hour on this day. */
export const instantOn = (day: Day, hour = 12): Date => parseISO(`${day}T${String(hour).padStart(2, '0')}:00`);

export const plusDays = (day: Day, count: number): Day => dayOf(addDays(instantOn(day), count));

export const plusMonths = (day: Day, count: number): Day => dayOf(addMonths(instantOn(day), count));

/** Negative when `to` comes first. */
export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(instantOn(to), instantOn(from));
