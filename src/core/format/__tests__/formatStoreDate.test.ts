import { formatStoreDay, formatStoreTime, getStoreToday } from '../formatStoreDate';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['2027-01-10T00:30:00+13:00', /^12:30\sAM$/],
  ['2027-01-09T17:00:00+05:30', /^5:00\sPM$/],
  ['2027-03-14T01:59:00-05:00', /^1:59\sAM$/],
  ['2027-03-14T03:00:00-04:00', /^3:00\sAM$/],
])('shows the wall-clock time of %s', (timestamp, expected) => {
  expect(formatStoreTime(timestamp)).toMatch(expected);
});

test.each([
  ['+13:00', '2027-01-10'],
  ['+05:30', '2027-01-09'],
  ['-12:00', '2027-01-08'],
])('at 2027-01-09T11:30Z, today in a store at %s is %s', (offset, expected) => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-09T11:30:00Z'));

  expect(getStoreToday(`2027-01-01T12:00:00${offset}`)).toBe(expected);
});

test.each([
  ['2027-01-10T00:30:00+13:00', 'Today'],
  ['2027-01-09T23:59:00+13:00', 'Yesterday'],
  ['2027-01-04T12:00:00+13:00', 'Monday'],
  ['2027-01-03T12:00:00+13:00', 'Jan 3'],
  ['2026-12-12T12:00:00+13:00', 'Dec 12, 2026'],
  ['2027-01-11T12:00:00+13:00', 'Jan 11'],
])('on 2027-01-10, labels the day of %s as %s', (timestamp, expected) => {
  expect(formatStoreDay(timestamp, '2027-01-10')).toBe(expected);
});

test('labels the day before a clock change as yesterday', () => {
  expect(formatStoreDay('2027-03-14T00:10:00-05:00', '2027-03-15')).toBe('Yesterday');
});
