import {getCalendarWeeks} from './calendar';

test.each([
  ['sun', ['2026-02-01', '2026-02-08', '2026-02-15', '2026-02-22']],
  ['mon', ['2026-01-26', '2026-02-02', '2026-02-09', '2026-02-16', '2026-02-23']],
])('starts each week of February 2026 on %s', (weekStart, expectedFirstDays) => {
  expect(getCalendarWeeks('2026-02', weekStart).map((week) => week[0])).toEqual(expectedFirstDays);
});
