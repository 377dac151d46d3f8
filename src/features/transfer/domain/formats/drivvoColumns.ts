import type { Meaning } from '../cells/headings';
import { looksLikeDate } from '../cells/spelledDays';
import type { Table } from './tables';

/** How each section starts, in every language, and where its notes have been since 2025. Before, they came last. */
const LAYOUTS = {
  refuelling: { start: ['odometer', 'date', undefined, 'unitPrice', 'cost', 'quantity', 'full'], notesAt: 27 },
  expense: { start: ['odometer', 'date', 'cost', 'work', 'shop'], notesAt: 8 },
  service: { start: ['odometer', 'date', 'cost', 'work', 'shop'], notesAt: 7 },
} satisfies Record<string, { start: (Meaning | undefined)[]; notesAt: number }>;

export type DrivvoPart = keyof typeof LAYOUTS;

/**
 * Finds columns by their place, since headings come in any language, and by their names once a spreadsheet
 * has moved them. Each meaning gives a list: a refuelling has the same columns for up to three fuels.
 */
export function drivvoColumns({ headings, rows }: Table, part: DrivvoPart): (meaning: Meaning) => number[] {
  const start: (Meaning | undefined)[] = LAYOUTS[part].start;
  const namedDate = headings.findIndex(({ meaning }) => meaning === 'date');
  const dateAt = namedDate >= 0 ? namedDate : looksLikeDate(rows[0]?.cells[2] ?? '') ? 2 : 1;
  // The web layout puts the vehicle's name first.
  const shift = dateAt - 1;
  const inPlace =
    shift >= 0 && start.every((meaning, at) => [undefined, meaning].includes(headings[shift + at]?.meaning));
  const nearestFirst = headings
    .map((heading, at) => ({ ...heading, at }))
    .sort((a, b) => Math.abs(a.at - dateAt) - Math.abs(b.at - dateAt));

  function placeOf(meaning: Meaning): number | undefined {
    if (inPlace && start.includes(meaning)) return shift + start.indexOf(meaning);
    const named = nearestFirst.find((heading) => heading.meaning === meaning);
    if (named || !inPlace) return named?.at;
    if (meaning === 'vehicle' && shift === 1) return 0;
    // "(System Date)", which ends the web layout, has no key.
    const last = headings.findLastIndex(({ key }) => key !== '');
    if (meaning !== 'notes' || last < shift + start.length) return undefined;
    return shift === 0 ? Math.min(last, LAYOUTS[part].notesAt) : last;
  }

  return (meaning) => {
    const place = placeOf(meaning);
    if (place === undefined) return [];
    const again = nearestFirst.filter(
      ({ at, key, meaning: other }) =>
        at !== place && key && (other === meaning || key.replace(/[23]$/, '') === headings[place]?.key),
    );
    return [place, ...again.map(({ at }) => at)];
  };
}
