import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import {
  addDays,
  addMonths,
  countDaysBetween,
  formatDate,
  formatShortDate,
  getMonthRange,
  getTaxYear,
  type DateStyle,
} from './dates';
import { convertFromUkTime, convertToUkTime, formatDuration, parseTime } from './times';

describe('dates', () => {
  it('adds days across a clock change', () => {
    expect(addDays('2027-03-01', 30)).toBe('2027-03-31');
  });

  it('counts whole days across a clock change', () => {
    expect(countDaysBetween('2026-10-24', '2026-10-26')).toBe(2);
  });

  it('subtracts months across a year boundary', () => {
    expect(addMonths('2027-01', -2)).toBe('2026-11');
  });

  it('ends February on the 29th in a leap year', () => {
    expect(getMonthRange('2028-02').end).toBe('2028-02-29');
  });

  it('starts the tax year on 6 April', () => {
    expect([getTaxYear('2027-04-05'), getTaxYear('2027-04-06')]).toEqual([2026, 2027]);
  });

  it('shows the year only for a date outside the current one', () => {
    expect([formatShortDate('2027-01-04', '2027-01-10'), formatShortDate('2026-12-21', '2027-01-10')]).toEqual([
      '4 Jan',
      '21 Dec 2026',
    ]);
  });
});

describe('formatDate', () => {
  const patternByStyle: Record<DateStyle, string> = {
    dayMonth: 'd MMM',
    dayMonthYear: 'd MMM yyyy',
    weekdayDayMonth: 'EEE d MMM',
    weekdayDayMonthYear: 'EEE d MMM yyyy',
    longWeekdayDayMonth: 'EEEE d MMMM',
    longDayMonthYear: 'd MMMM yyyy',
    numeric: 'dd/MM/yyyy',
    weekday: 'EEE',
    day: 'd',
    month: 'MMM',
    longMonth: 'MMMM',
    monthYear: 'MMMM yyyy',
  };
  const leapYearDates = range(366).map(dayOffset => addDays('2028-01-01', dayOffset));

  it.each(Object.entries(patternByStyle))('formats the style %s as date-fns formats %s', (style, pattern) => {
    expect(leapYearDates.map(date => formatDate(date, style as DateStyle))).toEqual(
      leapYearDates.map(date => format(parseISO(date), pattern)),
    );
  });

  it('throws for an invalid date', () => {
    expect(() => formatDate('2027-13-01')).toThrow(RangeError);
  });
});

describe('UK wall time', () => {
  const londonFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/London',
    dateStyle: 'short',
    timeStyle: 'short',
  });

  it('agrees with the time zone database', () => {
    fc.assert(
      fc.property(fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2099, 0) }), timestamp => {
        const { date, time } = convertToUkTime(timestamp);
        expect(`${date} ${time}`).toBe(londonFormat.format(timestamp));
      }),
      { seed: 1 },
    );
  });

  it.each([
    ['2027-03-28', '00:59', '2027-03-28T00:59Z'],
    ['2027-03-28', '02:00', '2027-03-28T01:00Z'],
    ['2026-10-25', '01:30', '2026-10-25T00:30Z'],
    ['2026-10-25', '02:00', '2026-10-25T02:00Z'],
  ])('converts %s %s to %s', (date, time, expectedInstant) => {
    expect(convertFromUkTime(date, time)).toBe(Date.parse(expectedInstant));
  });
});

describe('times', () => {
  it.each([
    ['9', '09:00'],
    ['930', '09:30'],
    ['13.30', '13:30'],
    ['2:30 pm', '14:30'],
    ['12am', '00:00'],
    ['24:00', '00:00'],
  ])('reads %j as %s', (text, expectedTime) => {
    expect(parseTime(text)).toBe(expectedTime);
  });

  it.each(['', '25', '9:60', '9:5', '13pm', 'noon'])('rejects %j', text => {
    expect(parseTime(text)).toBeNull();
  });

  it.each([
    [250, '4 h 10 min'],
    [240, '4 h'],
    [45, '45 min'],
  ])('formats %i minutes as %s', (minutes, expectedText) => {
    expect(formatDuration(minutes)).toBe(expectedText);
  });
});
