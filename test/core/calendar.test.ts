import { addDays, DAY_MS, daysBetween } from 'core/calendar/day';
import { localMoment, studyDay, studyDayEndMs } from 'core/calendar/studyDay';
import { openDay } from 'core/plan/steps';
import { countedBank } from './support/countedBank';
import { inChina, momentIn } from './support/moments';
import { dayPlan, openAt, planned, study, today } from './support/studying';

describe('the study day', () => {
  test('turns at 04:00', () => {
    expect(studyDay(inChina('2027-03-02T03:59:59'), null)).toBe('2027-03-01');
    expect(studyDay(inChina('2027-03-02T04:00:00'), null)).toBe('2027-03-02');
  });

  test("follows the device's own clock", () => {
    expect(
      studyDay(localMoment(new Date(2027, 2, 2, 3, 59).getTime()), null),
    ).toBe('2027-03-01');
    expect(
      studyDay(localMoment(new Date(2027, 2, 2, 4, 0).getTime()), null),
    ).toBe('2027-03-02');
  });

  test.each([
    ['Europe/Berlin', '2027-03-27', '2027-03-28T04:00:00+02:00'],
    ['Europe/Berlin', '2027-10-30', '2027-10-31T04:00:00+01:00'],
    ['America/Los_Angeles', '2027-03-13', '2027-03-14T04:00:00-07:00'],
    ['America/Los_Angeles', '2027-11-06', '2027-11-07T04:00:00-08:00'],
    ['Australia/Sydney', '2027-10-02', '2027-10-03T04:00:00+11:00'],
    ['Asia/Kathmandu', '2027-03-01', '2027-03-02T04:00:00+05:45'],
  ])('in %s, %s ends at %s', (timeZone, day, end) => {
    const { ms, zone } = momentIn(timeZone, end);
    expect(studyDayEndMs(day, zone)).toBe(ms);
  });

  test('71 hours over the change to summer time are 3 days', () => {
    const dayInBerlin = (instant: string) =>
      studyDay(momentIn('Europe/Berlin', instant), null);
    expect(
      daysBetween(
        dayInBerlin('2027-03-27T12:00:00+01:00'),
        dayInBerlin('2027-03-30T12:00:00+02:00'),
      ),
    ).toBe(3);
  });

  test('counts a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });
});

describe('opening the app', () => {
  const bank = countedBank({ mono: 300 });

  test('at 07:00 in Shanghai starts a new day, though UTC is still on the old one', () => {
    const device = planned(bank, { days: 3 }, [], inChina('2027-03-01T21:00'));
    study(device);
    expect(today(device).doneSec).toBe(1800);
    openAt(device, inChina('2027-03-02T07:00'));
    expect(today(device)).toMatchObject({ date: '2027-03-02', doneSec: 0 });
  });

  test('again on the same day changes nothing', () => {
    const device = planned(bank);
    study(device, { cards: 3 });
    expect(openDay(device)).toEqual({});
  });

  test('after flying west stays on the latest day', () => {
    const device = planned(bank, {}, [], inChina('2027-03-02T08:00'));
    study(device);
    openAt(
      device,
      momentIn('America/Los_Angeles', '2027-03-01T23:00:00-08:00'),
    );
    expect(today(device)).toMatchObject({
      date: '2027-03-02',
      completed: true,
    });
  });

  test('after a wrong clock is put right reuses the day, pulls reviews in and deletes nothing', () => {
    const device = planned(bank);
    study(device, { cards: 4 });
    const before = dayPlan(device);
    openAt(device, inChina('2031-01-01T20:00'));
    study(device, { cards: 6 });
    openAt(device, inChina('2027-03-01T21:00'));

    expect(dayPlan(device)).toBe(before);
    expect(device.learner.latestDay).toBe('2027-03-01');
    expect(device.learner.days.size).toBe(2);
    expect(device.learner.reviews.get('mono-1')).toMatchObject({
      stage: 2,
      dueAt: device.now.ms + 2.16 * DAY_MS,
    });
    expect(today(device).newItems).toEqual({ planned: 8, done: 4 });
  });
});
