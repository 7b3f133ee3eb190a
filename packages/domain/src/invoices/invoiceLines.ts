import { sumBy, uniqBy } from 'es-toolkit';
import { formatPence } from '../core/money';
import { formatCount } from '../core/text';
import { formatDuration } from '../core/times';
import type { InvoiceLine } from '../records/invoice';
import type { Shift } from '../records/shift';
import { formatTimeRange, getWorkedMinutes } from '../shifts/duration';

function describeWork(shift: Shift): string {
  if (shift.rateType === 'session') return `${formatTimeRange(shift)}, session`;
  const terms = `${formatTimeRange(shift)}, ${formatDuration(getWorkedMinutes(shift))} at ${formatPence(shift.ratePence)}`;
  // These explain why the billed time differs from the time between start and end.
  const notes = [
    shift.breakMinutes > 0 && `${formatDuration(shift.breakMinutes)} break`,
    shift.clockChangeMinutes !== 0 && `clocks went ${shift.clockChangeMinutes > 0 ? 'back' : 'forward'}`,
  ].filter(Boolean);
  return notes.length > 0 ? `${terms} (${notes.join(', ')})` : terms;
}

/** Returns the printed lines of `shift`. They add up to `getShiftTotalPence(shift)`. */
export function createInvoiceLines(shift: Shift): InvoiceLine[] {
  const createLine = (kind: InvoiceLine['kind'], description: string, amountPence: number): InvoiceLine => ({
    shiftId: shift.id,
    date: shift.date,
    kind,
    description,
    amountPence,
  });
  if (shift.cancelled) {
    return [createLine('cancellationFee', `Cancellation fee, ${formatTimeRange(shift)}`, shift.cancellationFeePence)];
  }
  const mileageDescription = `Mileage, ${formatCount(shift.roundTripMiles, 'mile')} at ${shift.mileageRatePence}p`;
  return [
    createLine('work', describeWork(shift), shift.payPence),
    ...shift.extras.map(extra =>
      createLine(extra.kind === 'fee' ? 'extraFee' : 'expense', extra.description, extra.amountPence),
    ),
    ...(shift.mileagePence > 0 ? [createLine('mileage', mileageDescription, shift.mileagePence)] : []),
  ];
}

/** Returns one entry for each shift that `lines` bill, in their order. */
export function groupLinesByShift(lines: readonly InvoiceLine[]) {
  return uniqBy(lines, line => line.shiftId).map(({ shiftId, date }) => {
    const shiftLines = lines.filter(line => line.shiftId === shiftId);
    return { shiftId, date, lines: shiftLines, totalPence: sumBy(shiftLines, line => line.amountPence) };
  });
}
