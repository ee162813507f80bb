import type { Moment, TimeZone } from 'core/calendar/studyDay';

const zones = new Map<string, TimeZone>();

function namedZone(timeZone: string): TimeZone {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  return ms => {
    const [, sign = '+', hours = 0, minutes = 0] =
      /GMT([+-])(\d\d):(\d\d)/.exec(format.format(ms)) ?? [];
    return (sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes));
  };
}

export function momentIn(timeZone: string, instant: string): Moment {
  if (!zones.has(timeZone)) zones.set(timeZone, namedZone(timeZone));
  return { ms: Date.parse(instant), zone: zones.get(timeZone)! };
}

/** A time on the clock in China, such as `2027-03-01T20:00`. */
export const inChina = (localTime: string): Moment => ({
  ms: Date.parse(`${localTime}+08:00`),
  zone: () => 480,
});
