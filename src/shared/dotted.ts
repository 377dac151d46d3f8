/** The facts that are not blank, on one line, as in "Dec 12 · 51,420 mi". */
export const dotted = (...facts: (string | false | null | undefined)[]): string =>
  facts.filter((fact) => fact && fact.trim()).join(' · ');
