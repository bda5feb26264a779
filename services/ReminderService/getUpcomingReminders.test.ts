import {lightFormat} from 'date-fns/lightFormat';
import {getUpcomingReminders} from './getUpcomingReminders';

// A date-time string without an offset is local time, so these tests hold in any time zone.
function getDeliveryTimes(kind, time, now) {
  return getUpcomingReminders(kind, time, new Date(now)).map(({date}) => lightFormat(date, 'yyyy-MM-dd HH:mm'));
}

test('returns the last day of 12 months for monthEnd, including a leap day', () => {
  expect(getDeliveryTimes('monthEnd', '21:00', '2028-01-15T12:00')).toEqual([
    '2028-01-31 21:00',
    '2028-02-29 21:00',
    '2028-03-31 21:00',
    '2028-04-30 21:00',
    '2028-05-31 21:00',
    '2028-06-30 21:00',
    '2028-07-31 21:00',
    '2028-08-31 21:00',
    '2028-09-30 21:00',
    '2028-10-31 21:00',
    '2028-11-30 21:00',
    '2028-12-31 21:00',
  ]);
});

test('returns day 1 of 12 months for monthStart', () => {
  expect(getDeliveryTimes('monthStart', '09:05', '2028-01-31T12:00')).toEqual([
    '2028-02-01 09:05',
    '2028-03-01 09:05',
    '2028-04-01 09:05',
    '2028-05-01 09:05',
    '2028-06-01 09:05',
    '2028-07-01 09:05',
    '2028-08-01 09:05',
    '2028-09-01 09:05',
    '2028-10-01 09:05',
    '2028-11-01 09:05',
    '2028-12-01 09:05',
    '2029-01-01 09:05',
  ]);
});

test.each([
  {kind: 'monthEnd', time: '21:00', now: '2027-01-31T20:59', first: '2027-01-31 21:00', last: '2027-12-31 21:00'},
  {kind: 'monthEnd', time: '21:00', now: '2027-01-31T21:00', first: '2027-02-28 21:00', last: '2028-01-31 21:00'},
  {kind: 'monthEnd', time: '21:00', now: '2027-01-31T21:30', first: '2027-02-28 21:00', last: '2028-01-31 21:00'},
  {kind: 'monthStart', time: '09:00', now: '2027-01-01T00:30', first: '2027-01-01 09:00', last: '2027-12-01 09:00'},
  {kind: 'monthStart', time: '09:00', now: '2027-01-01T09:01', first: '2027-02-01 09:00', last: '2028-01-01 09:00'},
  {kind: 'monthStart', time: '00:00', now: '2026-12-31T23:59', first: '2027-01-01 00:00', last: '2027-12-01 00:00'},
])('returns 12 $kind reminders from $first when now is $now', ({kind, time, now, first, last}) => {
  const deliveryTimes = getDeliveryTimes(kind, time, now);

  expect(deliveryTimes).toHaveLength(12);
  expect(deliveryTimes.at(0)).toBe(first);
  expect(deliveryTimes.at(-1)).toBe(last);
});

test.each([
  {kind: 'monthEnd', expectedMonth: '2027-01'},
  {kind: 'monthStart', expectedMonth: '2026-12'},
])('a $kind reminder delivered in January 2027 is about $expectedMonth', ({kind, expectedMonth}) => {
  const [reminder] = getUpcomingReminders(kind, '09:00', new Date('2027-01-01T08:00'));

  expect(reminder.month).toBe(expectedMonth);
});
