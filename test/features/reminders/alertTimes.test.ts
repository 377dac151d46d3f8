/** @jest-environment ./test/support/timeZoneEnvironment.js */
import fc from 'fast-check';

import { alertDaysAfterSaving, LEAD_DAYS, reminderSetOn } from '@/src/features/reminders/domain/alertDays';
import { deriveAlerts } from '@/src/features/reminders/domain/deriveAlerts';
import { awkwardDay, awkwardTime, inEachTimeZone, shifted, travelTo } from '@/test/support/timeZones';

import { dueService, english, paper, records } from './records';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 900, numRuns: 300 });

/** A form being saved, often right around its lead day or its expiry. */
const saving = fc
  .record({
    today: awkwardDay,
    time: awkwardTime,
    lead: fc.constantFrom(...LEAD_DAYS),
    nearLead: fc.boolean(),
    days: fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: 0, max: 250 })),
  })
  .map(({ today, time, lead, nearLead, days }) => ({
    today,
    time,
    chosen: { expiresOn: shifted(today, days + (nearLead ? lead : 0)), remindEnabled: true, remindLeadDays: lead },
  }));

const saved = (chosen, now, stored?) => paper('policy', { ...chosen, remindSetOn: reminderSetOn(chosen, stored, now) });
const alertsOf = (document, now) => deriveAlerts(records({ documents: [document] }), english, now);

inEachTimeZone(({ wallClock }) => {
  const timesOf = (alerts) => alerts.map(({ at }) => wallClock(at));

  test('alerts come at 09:00 on the lead day, or tomorrow if that is past, and on the expiry day', () =>
    holds(saving, ({ today, time, chosen }) => {
      const now = new Date(`${today}T${time}`);
      const isAhead = (moment) => moment > `${today} ${time}`;
      const expiry = `${chosen.expiresOn} 09:00`;
      const lead = `${shifted(chosen.expiresOn, -chosen.remindLeadDays)} 09:00`;
      const mornings = new Set([isAhead(lead) ? lead : `${shifted(today, 1)} 09:00`, expiry]);
      const expected = [...mornings].filter((morning) => isAhead(morning) && morning <= expiry);

      expect(timesOf(alertsOf(saved(chosen, now), now))).toEqual(expected);
      expect(alertDaysAfterSaving(chosen, undefined, now).map((day) => `${day} 09:00`)).toEqual(expected);
    }));

  test('later unlocks and other edits neither repeat nor postpone an alert', () =>
    holds(saving, fc.oneof(fc.nat(72), fc.nat(24 * 90)), ({ today, time, chosen }, hours) => {
      const now = new Date(`${today}T${time}`);
      const later = new Date(now.getTime() + hours * 3_600_000);
      const document = saved(chosen, now);
      const remaining = alertsOf(document, now).filter(({ at }) => at > later);

      expect(alertsOf(document, later)).toEqual(remaining);
      expect(alertsOf(saved(chosen, later, document), later)).toEqual(remaining);
    }));

  test('of many alerts of every kind, the nearest 60 are kept, once each', () => {
    const days = fc.array(awkwardDay, { maxLength: 45, size: 'max' });
    const property = fc.property(days, days, days, awkwardDay, (expiries, services, reports, today) => {
      const all = records({
        documents: expiries.map((expiresOn, index) => paper(`paper${index}`, { expiresOn })),
        services: services.map((day, index) => dueService(`service${index}`, { day })),
        reports: reports.map((day, index) => ({ reportId: `report${index}`, day })),
      });
      const alerts = deriveAlerts(all, english, new Date(`${today}T12:00`));
      const mornings = [...expiries, ...expiries.map((day) => shifted(day, -30)), ...services, ...reports];
      const ahead = mornings.filter((day) => day > today).sort();

      expect(timesOf(alerts)).toEqual(ahead.slice(0, 60).map((day) => `${day} 09:00`));
      expect(new Set(alerts.map(({ id }) => id)).size).toBe(alerts.length);
    });
    fc.assert(property, { seed: 60, numRuns: 40 });
  });
});

test('after travel, the same alerts move to 09:00 in the new place', () => {
  const policy = paper('policy', { expiresOn: '2027-03-01' });
  const now = new Date('2027-02-10T00:00Z');
  travelTo('America/Los_Angeles');
  const [before] = alertsOf(policy, now);
  travelTo('Asia/Kolkata');

  expect(before.at).toEqual(new Date('2027-03-01T17:00Z'));
  expect(alertsOf(policy, now)).toEqual([{ ...before, at: new Date('2027-03-01T03:30Z') }]);
});
