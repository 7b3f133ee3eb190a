import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseCalendar, parseCalendarForImport } from './parseCalendar';

// The fixtures are invented, and every expected result is model-labelled.
const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');
const RANGE = { rangeStart: '2026-10-01', rangeEnd: '2026-11-30' };
const MORNING = ['DTSTART:20261006T090000', 'DTEND:20261006T130000'];

const readFixture = (name: string) => readFileSync(join(FIXTURE_DIRECTORY, name));
const createEvent = (...lines: string[]) => ['BEGIN:VEVENT', ...lines, 'UID:event-1', 'SUMMARY:Surgery', 'END:VEVENT'];
const createCalendar = (...components: string[][]) =>
  ['BEGIN:VCALENDAR', ...components.flat(), 'END:VCALENDAR', ''].join('\r\n');
const parseText = (text: string) => parseCalendar(Buffer.from(text), RANGE);

function listTimes(...components: string[][]): string[] {
  return parseText(createCalendar(...components)).map(event => `${event.date} ${event.startTime}-${event.endTime}`);
}

function listDates(...components: string[][]): string[] {
  return parseText(createCalendar(...components)).map(event => event.date);
}

describe('sample files', () => {
  it.each(readdirSync(FIXTURE_DIRECTORY).filter(name => name.endsWith('.ics')))('reads %s', name => {
    const { events, ...range } = JSON.parse(readFixture(name.replace('.ics', '.expected.json')).toString());
    const expectedEvents = events.map((event: object) => ({ id: expect.any(String), ...event }));
    expect(parseCalendar(readFixture(name), range)).toStrictEqual(expectedEvents);
  });

  it('gives each occurrence of a series its own id', () => {
    const ids = parseCalendar(readFixture('google.ics'), RANGE).map(event => event.id);
    expect(new Set(ids).size).toBe(8);
  });

  it('gives the location separately', () => {
    const [event] = parseCalendarForImport(readFixture('google.ics'), RANGE);
    expect(event?.location).toBe('Fernhollow Surgery, 1 Sample Street, Leeds');
  });

  it.each([
    ['LF', '\n'],
    ['CR', '\r'],
    ['a space and CRLF', ' \r\n'],
    ['a blank line', '\r\n\r\n'],
  ])('reads a file whose lines end with %s', (_name, lineEnding) => {
    const bytes = readFixture('rota-no-vtimezone.ics');
    expect(parseText(bytes.toString().replace(/\r?\n/g, lineEnding))).toEqual(parseCalendar(bytes, RANGE));
  });

  it('reads a file saved as UTF-16', () => {
    const bytes = Buffer.from(`\uFEFF${readFixture('google.ics').toString()}`, 'utf16le');
    expect(parseCalendar(bytes, RANGE)).toEqual(parseCalendar(readFixture('google.ics'), RANGE));
  });
});

describe('time zones', () => {
  it.each([
    ['America/New_York', '14:00-18:00'],
    ['Asia/Kolkata', '04:30-08:30'],
    ['/mozilla.org/20050126_1/Europe/Paris', '08:00-12:00'],
    ['/freeassociation.sourceforge.net/Tzfile/Europe/Paris', '08:00-12:00'],
    ['W. Europe Standard Time', '08:00-12:00'],
    ['GMT Standard Time', '09:00-13:00'],
    ['"(UTC+00:00) Dublin, Edinburgh, Lisbon, London"', '09:00-13:00'],
    ['UTC', '10:00-14:00'],
  ])('converts 09:00 to 13:00 in %s without a definition', (zoneId, expectedTimes) => {
    const event = createEvent(`DTSTART;TZID=${zoneId}:20261006T090000`, `DTEND;TZID=${zoneId}:20261006T130000`);
    expect(listTimes(event)).toEqual([`2026-10-06 ${expectedTimes}`]);
  });

  it('uses the definition of a custom zone', () => {
    const definition = [
      'BEGIN:VTIMEZONE',
      'TZID:Custom',
      'BEGIN:STANDARD',
      'DTSTART:16010101T000000',
      'TZOFFSETFROM:+0400',
      'TZOFFSETTO:+0400',
      'END:STANDARD',
      'END:VTIMEZONE',
    ];
    expect(listTimes(definition, createEvent('DTSTART;TZID=Custom:20261006T090000', 'DURATION:PT4H'))).toEqual([
      '2026-10-06 06:00-10:00',
    ]);
  });

  it('follows a foreign series through the week when only the UK has changed its clocks', () => {
    const event = createEvent(
      'DTSTART;TZID=America/New_York:20261020T090000',
      'DURATION:PT1H',
      'RRULE:FREQ=WEEKLY;COUNT=3',
    );
    expect(listTimes(event)).toEqual(['2026-10-20 14:00-15:00', '2026-10-27 13:00-14:00', '2026-11-03 14:00-15:00']);
  });

  it('keeps the end time of a repeating night when the clocks change', () => {
    const event = createEvent('DTSTART:20261017T220000', 'DTEND:20261018T060000', 'RRULE:FREQ=WEEKLY;COUNT=2');
    expect(listTimes(event)).toEqual(['2026-10-17 22:00-06:00', '2026-10-24 22:00-06:00']);
  });

  it('applies the range to the UK date', () => {
    expect(listTimes(createEvent('DTSTART:20260930T233000Z', 'DURATION:PT1H'))).toEqual(['2026-10-01 00:30-01:30']);
  });

  it('names a zone that it cannot resolve', () => {
    expect(() => listTimes(createEvent('DTSTART;TZID=Ward time:20261006T090000'))).toThrow('“Ward time”');
  });

  it('ignores an unresolved zone outside the range', () => {
    expect(listTimes(createEvent('DTSTART;TZID=Ward time:20201006T090000'))).toEqual([]);
  });
});

describe('recurrence', () => {
  it.each([
    ['FREQ=DAILY;INTERVAL=20', ['2026-10-19', '2026-11-08', '2026-11-28']],
    ['FREQ=WEEKLY;INTERVAL=4;BYDAY=MO,FR', ['2026-10-19', '2026-10-23', '2026-11-16', '2026-11-20']],
    ['FREQ=MONTHLY;BYDAY=1MO', ['2026-10-05', '2026-11-02']],
    ['FREQ=MONTHLY;INTERVAL=2', ['2026-11-01']],
    ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', ['2026-10-30', '2026-11-30']],
    ['FREQ=YEARLY;BYMONTH=10;BYDAY=2TU', ['2026-10-13']],
    ['FREQ=DAILY;COUNT=13424', ['2026-10-01', '2026-10-02']],
    ['FREQ=DAILY;UNTIL=20261002', ['2026-10-01', '2026-10-02']],
    ['FREQ=DAILY;UNTIL=20261002T080000Z', ['2026-10-01', '2026-10-02']],
    ['FREQ=DAILY;UNTIL=20261002T075959Z', ['2026-10-01']],
    ['FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', []],
  ])('expands %s from 1 January 1990', (rule, expectedDates) => {
    expect(listDates(createEvent('DTSTART:19900101T090000', 'DURATION:PT4H', `RRULE:${rule}`))).toEqual(expectedDates);
  });

  it('adds RDATEs given as times, dates and periods', () => {
    const event = createEvent(
      ...MORNING,
      'RDATE:20261008T140000',
      'RDATE;VALUE=DATE:20261009',
      'RDATE;VALUE=PERIOD:20261010T080000/PT2H,20261011T080000/20261011T090000',
    );
    expect(listTimes(event)).toEqual([
      '2026-10-06 09:00-13:00',
      '2026-10-08 14:00-18:00',
      '2026-10-09 09:00-13:00',
      '2026-10-10 08:00-10:00',
      '2026-10-11 08:00-09:00',
    ]);
  });

  it.each(['EXDATE;VALUE=DATE:20261006', 'EXDATE:20261006', 'EXDATE:20261006T080000Z'])(
    'drops the occurrence named by %s',
    line => {
      expect(listDates(createEvent(...MORNING, 'RRULE:FREQ=WEEKLY;COUNT=2', line))).toEqual(['2026-10-13']);
    },
  );

  it('includes an occurrence moved into the range', () => {
    const series = createEvent('DTSTART:20261208T090000', 'DURATION:PT4H', 'RRULE:FREQ=WEEKLY');
    expect(listDates(series, createEvent('RECURRENCE-ID:20261215T090000', ...MORNING))).toEqual(['2026-10-06']);
  });

  it('drops an occurrence moved out of the range', () => {
    const override = createEvent('RECURRENCE-ID:20261013T090000', 'DTSTART:20261215T090000');
    expect(listDates(createEvent(...MORNING, 'RRULE:FREQ=WEEKLY;COUNT=2'), override)).toEqual(['2026-10-06']);
  });

  it('drops an occurrence whose cancellation has no start of its own', () => {
    const override = createEvent('RECURRENCE-ID:20261013T090000', 'STATUS:CANCELLED');
    expect(listDates(createEvent(...MORNING, 'RRULE:FREQ=WEEKLY;COUNT=2'), override)).toEqual(['2026-10-06']);
  });

  it('drops the overrides of a cancelled series', () => {
    const series = createEvent(...MORNING, 'RRULE:FREQ=WEEKLY', 'STATUS:CANCELLED');
    expect(listDates(series, createEvent('RECURRENCE-ID:20261013T090000', 'DTSTART:20261014T090000'))).toEqual([]);
  });

  it('applies a THISANDFUTURE override to later occurrences', () => {
    const override = createEvent(
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20261013T090000',
      'DTSTART:20261013T140000',
      'DURATION:PT3H',
    );
    expect(listTimes(createEvent(...MORNING, 'RRULE:FREQ=WEEKLY;COUNT=3'), override)).toEqual([
      '2026-10-06 09:00-13:00',
      '2026-10-13 14:00-17:00',
      '2026-10-20 14:00-17:00',
    ]);
  });
});

describe('file structure', () => {
  it('reads every calendar in a file', () => {
    const text =
      createCalendar(createEvent(...MORNING)) + createCalendar(createEvent('UID:event-2', 'DTSTART:20261007T090000'));
    expect(parseText(text).map(event => event.date)).toEqual(['2026-10-06', '2026-10-07']);
  });

  it('lists an event once when the file repeats it', () => {
    expect(listDates(createEvent(...MORNING), createEvent(...MORNING))).toEqual(['2026-10-06']);
  });

  it('reads an event whose unused ATTENDEE line is malformed', () => {
    expect(listDates(createEvent(...MORNING, 'ATTENDEE;CN="Dr Rowe:mailto:rowe@example.com'))).toEqual(['2026-10-06']);
  });

  it('keeps only the latest version of an event', () => {
    expect(listDates(createEvent('SEQUENCE:1', 'DTSTART:20261007T090000'), createEvent(...MORNING))).toEqual([
      '2026-10-07',
    ]);
  });

  it('leaves the end of a weekend on call for the user to enter', () => {
    const bytes = Buffer.from(createCalendar(createEvent('DTSTART:20261009T180000', 'DTEND:20261012T080000')));
    expect(parseCalendarForImport(bytes, RANGE)).toMatchObject([{ startTime: '18:00', endTime: null }]);
  });

  it('reads an Outlook all-day event that is written with midnight times', () => {
    const event = createEvent('DTSTART:20261006T000000', 'DTEND:20261007T000000', 'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE');
    expect(parseText(createCalendar(event))).toMatchObject([{ date: '2026-10-06', isAllDay: true, startTime: null }]);
  });
});

describe('refusals', () => {
  it('refuses a file over 20 MB', () => {
    expect(() => parseCalendar(new Uint8Array(20 * 1024 * 1024 + 1), RANGE)).toThrow('larger than 20 MB');
  });

  it.each([
    'FREQ=SECONDLY',
    'FREQ=MINUTELY;COUNT=999999999',
    'FREQ=SECONDLY;BYMONTH=2',
    'FREQ=DAILY;INTERVAL=999999999',
  ])('refuses the rule %s, which exceeds the expansion limits', rule => {
    expect(() => listDates(createEvent(...MORNING, `RRULE:${rule}`))).toThrow('“Surgery” repeats too often');
  });

  it('refuses a file that is not a calendar', () => {
    expect(() => parseText('Date,Description,Amount')).toThrow('not a calendar file');
  });

  it('refuses a truncated file', () => {
    expect(() => parseCalendar(readFixture('google.ics').subarray(0, 900), RANGE)).toThrow('incomplete or damaged');
  });

  it('refuses a file with a surplus END line', () => {
    const text = createCalendar(['END:VEVENT'], createEvent(...MORNING), ['END:VEVENT'], createEvent(...MORNING));
    expect(() => parseText(text)).toThrow('no matching BEGIN');
  });

  it('names an event with an impossible date', () => {
    expect(() => listDates(createEvent('DTSTART:20261131T090000'))).toThrow(
      '“Surgery” has a date or time that is not valid',
    );
  });
});
