import fc from 'fast-check';

// A test file that uses these names ./test/support/timeZoneEnvironment.js as its Jest environment.

/** Each zone's minutes behind UTC in January and in July, which prove that the switch took effect. */
const OFFSETS = { 'America/Los_Angeles': [480, 420], 'Asia/Kolkata': [-330, -330], 'Pacific/Auckland': [-780, -720] };
const CLOCK_CHANGES = ['2027-03-14', '2027-04-04', '2027-09-26', '2027-11-07'];
const MACHINE_ZONE = process.env.TZ;

export const travelTo = (zone) => globalThis.setTimeZone(zone);

afterEach(() => travelTo(MACHINE_ZONE));

export const inEachTimeZone = (declareTests) =>
  describe.each(Object.keys(OFFSETS))('in %s', (zone) => {
    beforeEach(() => {
      travelTo(zone);
      expect([0, 6].map((month) => new Date(2027, month, 15).getTimezoneOffset())).toEqual(OFFSETS[zone]);
    });
    const format = new Intl.DateTimeFormat('sv-SE', { timeZone: zone, dateStyle: 'short', timeStyle: 'short' });
    // As "2027-03-14 09:00", worked out without the code under test.
    declareTests({ wallClock: (instant) => format.format(instant) });
  });

/** Calendar arithmetic in UTC, where every day has 24 hours. */
export const shifted = (day, days) => new Date(Date.parse(day) + days * 86_400_000).toISOString().slice(0, 10);

/** Mostly close to a daylight-saving change, a new year or a leap day. */
export const awkwardDay = fc
  .tuple(
    fc.constantFrom(...CLOCK_CHANGES, '2028-01-01', '2028-02-29'),
    fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -70, max: 70 })),
  )
  .map(([day, days]) => shifted(day, days));

export const awkwardTime = fc.constantFrom('00:00', '01:30', '02:30', '08:59', '09:00', '09:01', '12:00', '23:59');
