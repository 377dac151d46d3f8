import { statisticsApi } from '@/src/features/maintenance/application/statisticsApi';
import {
  costPerDistance,
  dearestTypes,
  lastTwelveMonths,
  spentIn,
  totalsOf,
  yearsOf,
} from '@/src/features/maintenance/domain/spending';

import { fillUp, openLog, reading, service } from './log';

const TODAY = '2026-12-31';
const usd = (minor) => ({ minor, currency: 'USD' });
const paid = (costMinor, currency = 'USD') => ({ costMinor, currency });

async function statistics(records, span = 'twelveMonths') {
  const { store } = await openLog(records);
  const result = await store
    .dispatch(statisticsApi.endpoints.statistics.initiate({ vehicleId: 'wagon', today: TODAY, span }))
    .unwrap();
  store.dispatch(statisticsApi.util.resetApiState());
  return result;
}

const SPENDING = {
  services: [
    service('2025-12-31', 100, 'Brakes', paid(50_000)),
    service('2026-01-01', 200, 'oil change', paid(10)),
    service('2026-01-31', 300, 'Oil change', paid(20)),
    service('2026-01-15', 250, 'Ölwechsel', paid(8990, 'EUR')),
    service('2026-03-01', 400, 'Wash'),
    service('2026-03-01', 400, 'Battery', { ...paid(7), vehicleId: 'truck' }),
  ],
  readings: [fillUp('2026-12-31', 900, 10, paid(4000))],
};

test('twelve months are summed exactly, each currency by itself', async () => {
  const { service: serviced, fuel } = await statistics(SPENDING);
  const all = [...serviced, ...fuel];
  expect(totalsOf(all)).toEqual([usd(4030), { minor: 8990, currency: 'EUR' }]);
  expect(lastTwelveMonths(TODAY).map((month) => spentIn(month, 'USD', all).minor)).toEqual([
    30,
    ...Array(10).fill(0),
    4000,
  ]);
});

test('all time is summed by year, and a type counts once however it is written', async () => {
  const { service: serviced, types } = await statistics(SPENDING, 'allTime');
  expect(yearsOf(serviced, '2027-01-01').map((year) => spentIn(year, 'USD', serviced).minor)).toEqual([50_000, 30, 0]);
  expect(dearestTypes('USD', types).named).toMatchObject([
    { serviceType: 'Brakes', minor: 50_000 },
    { serviceType: 'Oil change', minor: 30 },
  ]);
});

test('beyond the dearest types, the rest is one sum', () => {
  const types = [1, 2, 3, 4, 5, 6, 7].map((minor) => ({ ...usd(minor), serviceType: `Job ${minor}` }));
  const { named, rest } = dearestTypes('USD', types);
  expect([named.map(({ minor }) => minor), rest]).toEqual([[7, 6, 5, 4, 3], usd(3)]);
});

test('the mileage chart has the first odometer and each month’s highest', async () => {
  const { trend } = await statistics({
    readings: [reading('2026-02-01', 1000), reading('2026-02-10', 1200), reading('2026-04-05', 2500)],
    services: [service('2026-02-20', 1400), service('2026-03-01', null), service('2026-04-01', 2400)],
  });
  expect(trend).toEqual({
    driven: 1500,
    points: [
      { date: '2026-02-01', odometer: 1000 },
      { date: '2026-02-20', odometer: 1400 },
      { date: '2026-04-05', odometer: 2500 },
    ],
  });
});

test('driving that began before the twelve months counts by its share of the days', async () => {
  const readings = [reading('2025-12-02', 0), reading('2026-01-11', 400), reading('2026-12-01', 5400)];
  expect((await statistics({ readings })).trend.driven).toBe(5100);
});

test('cost per mile needs a distance, and is never rounded to nothing', () => {
  expect(costPerDistance(usd(260_619), 9579)).toEqual({ cost: usd(27), distance: 1 });
  expect(costPerDistance(usd(4000), 10_000)).toEqual({ cost: usd(40), distance: 100 });
  expect(costPerDistance(usd(4000), 0)).toBeNull();
});
