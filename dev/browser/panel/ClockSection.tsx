import { useEffect, useState } from 'react';

import { controls } from '../controls';

const HOUR = 3600;
const DAY = 24 * HOUR;
const JUMPS = { '−1 day': -DAY, '+1 hour': HOUR, '+1 day': DAY, '+30 days': 30 * DAY };

export const formatInstant = (instant: number) =>
  new Date(instant).toLocaleString('en-US', { dateStyle: 'medium', timeStyle: 'short' });

export function ClockSection({ clockOffset }: { clockOffset: number }) {
  const [realTime, setRealTime] = useState(Date.now);
  useEffect(() => {
    const ticks = setInterval(() => setRealTime(Date.now()), 5000);
    return () => clearInterval(ticks);
  }, []);

  return (
    <section>
      <h3>Clock</h3>
      <p>
        {formatInstant(realTime + clockOffset)}
        {clockOffset !== 0 && <button onClick={() => controls.update({ clockOffset: 0 })}>Real time</button>}
      </p>
      {Object.entries(JUMPS).map(([label, seconds]) => (
        <button key={label} onClick={() => controls.moveClock(seconds)}>
          {label}
        </button>
      ))}
    </section>
  );
}
