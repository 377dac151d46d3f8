import { createLocalizer } from '@/src/infrastructure/localization/createLocalizer';
import { MARK } from '@/test/faults/leaks';

export const speaking = (language) =>
  createLocalizer({ languages: ['en'], region: 'US', currency: 'USD', uses24HourClock: false }, language);

export const english = speaking('en');

export const wagon = { id: 'wagon', nickname: MARK, make: MARK, model: MARK, plate: MARK, archivedAt: null };

export const paper = (id, details) => ({
  id,
  seriesId: id,
  vehicleId: 'wagon',
  type: 'insurance',
  title: MARK,
  number: MARK,
  issuer: MARK,
  startsOn: null,
  remindEnabled: true,
  remindLeadDays: 30,
  remindSetOn: '2026-01-01',
  createdAt: '2026-01-01T00:00:00.000Z',
  ...details,
});

export const dueService = (id, due, schedule = {}) => ({
  schedule: { id, serviceType: MARK, remindEnabled: true, ...schedule },
  vehicle: wagon,
  due: { estimated: false, ...due },
});

export const records = (parts) => ({ vehicles: [wagon], documents: [], services: [], reports: [], ...parts });
