import type { Shift } from '@locumfolio/domain';
import { createTestAccount, createTestShift } from '@locumfolio/domain/testing';
import { strFromU8 } from 'fflate';
import ICAL from 'ical.js';
import { createDiaryIcs } from './createDiaryIcs';

function exportShift(overrides: Partial<Shift>): string {
  return strFromU8(createDiaryIcs(createTestAccount({ shifts: [createTestShift(overrides)] })));
}

describe('createDiaryIcs', () => {
  it('names and locates an event by its practice', () => {
    expect(exportShift({}).split('\r\n')).toEqual(
      expect.arrayContaining(['SUMMARY:Fernhollow Surgery', 'LOCATION:1 Fern Lane\\, Otley LS21 1AA']),
    );
  });

  it('converts British Summer Time to UTC', () => {
    expect(exportShift({ date: '2027-07-01' })).toContain('DTSTART:20270701T080000Z\r\nDTEND:20270701T120000Z');
  });

  it('ends an overnight shift on the next day, across a clock change', () => {
    expect(exportShift({ date: '2026-10-24', start: '22:00', end: '06:00' })).toContain(
      'DTSTART:20261024T210000Z\r\nDTEND:20261025T060000Z',
    );
  });

  it.each([
    ['CONFIRMED', {}],
    ['TENTATIVE', { status: 'draft' }],
    ['CANCELLED', { cancelled: true }],
  ] as const)('writes the status %s', (expectedStatus, overrides) => {
    expect(exportShift(overrides)).toContain(`STATUS:${expectedStatus}`);
  });

  it('derives the UID from the shift id', () => {
    expect(exportShift({ id: 'shift-7' })).toContain('UID:shift-7@');
  });

  it('keeps line breaks, separators and accents in notes within one property', () => {
    const calendar = ICAL.Component.fromString(exportShift({ notes: 'Café; room 2, £5\r\nEND:VEVENT' }));
    expect(calendar.getFirstSubcomponent('vevent')?.getFirstPropertyValue('description')).toBe(
      'Café; room 2, £5\nEND:VEVENT',
    );
  });
});
