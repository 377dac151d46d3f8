export const SECTIONS = ['service', 'mileage', 'schedule'] as const;

export type Section = (typeof SECTIONS)[number];
