import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from 'core/calendar/day';
import { readSimulation, simulate, simulatedNow } from 'dev/browser/simulation';
import { useInterval } from 'hooks/useInterval';

const JUMPS = {
  '+10 min': 10 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
  '−1 day': -DAY_MS,
};

export function ClockControls(): ReactElement {
  const [nowMs, setNowMs] = useState(simulatedNow);
  useInterval(() => setNowMs(simulatedNow()), SECOND_MS);
  const moveTo = (clockOffsetMs: number): void => {
    simulate({ clockOffsetMs });
    setNowMs(simulatedNow());
  };
  return (
    <fieldset>
      <legend>Clock: {dayjs(nowMs).format('ddd D MMM, HH:mm')}</legend>
      {Object.entries(JUMPS).map(([label, ms]) => (
        <button
          key={label}
          onClick={() => moveTo(readSimulation().clockOffsetMs + ms)}
        >
          {label}
        </button>
      ))}
      <button onClick={() => moveTo(0)}>Real time</button>
    </fieldset>
  );
}
