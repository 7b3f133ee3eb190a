import { listShiftsByDate, type ChangeSet, type Shift } from '@locumfolio/domain';
import { createTestInvoice, createTestPractice, createTestProfile, createTestShift } from '@locumfolio/domain/testing';
import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { pickDate, pickTime, pressButton, pressControl, renderApp, typeText } from '../../testing';

const ossery = createTestPractice({
  id: 'ossery',
  name: 'Ossery Health Centre',
  hourlyRatePence: 9000,
  oneWayMiles: 4,
});
const practices = [createTestPractice(), ossery];

async function openApp(path: string, records?: ChangeSet) {
  const app = await renderApp({ path, records });
  return { ...app, listShifts: () => listShiftsByDate(app.getData().shifts) };
}

function openShift(overrides: Partial<Shift> = {}, records?: ChangeSet) {
  return openApp('/shift/shift-1', { shifts: [createTestShift({ id: 'shift-1', ...overrides })], ...records });
}

async function pickTimes(start: string, end: string) {
  await pickTime('Start time', start);
  await pickTime('End time', end);
}

async function pressMenuItem(name: RegExp) {
  await pressButton('More');
  await pressButton(name);
}

describe('adding a shift', () => {
  it('previews the pay and mileage as the form changes', async () => {
    await openApp('/shift');
    await pickTimes('09:00', '13:30');
    await typeText('Break', '15');
    expect(screen.getByText('Pay £425.00 · Mileage £9.00')).toBeOnTheScreen();
  });

  it('saves the usual shift of the chosen practice', async () => {
    const usualShift = createTestShift({ practiceId: 'ossery', start: '08:00', end: '12:30', breakMinutes: 30 });
    const app = await openApp('/shift', { practices, shifts: [usualShift] });
    await pressButton(/Ossery Health Centre/);
    await pressButton('Save shift');
    expect(app.listShifts()[1]).toMatchObject({ date: '2027-01-10', start: '08:00', end: '12:30', payPence: 36_000 });
  });

  it('takes the session rate when switched to per session', async () => {
    await openApp('/shift');
    await pressControl('radio', 'Per session');
    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('425.00');
  });

  it('blocks a shift of zero length', async () => {
    const app = await openApp('/shift');
    await pickTimes('09:00', '09:00');
    await pressButton('Save shift');
    expect(screen.getByText('The end time must be different from the start time')).toBeOnTheScreen();
    expect(app.listShifts()).toEqual([]);
  });

  it('clears the end time error when the start time is corrected', async () => {
    await openApp('/shift');
    await pickTimes('09:00', '09:00');
    await pressButton('Save shift');
    await pickTime('Start time', '07:00');
    expect(screen.queryByText(/The end time must be different/)).not.toBeOnTheScreen();
  });

  it('turns mileage off for a second shift at the practice that day', async () => {
    await openApp('/shift', { shifts: [createTestShift({ claimMileage: true })] });
    await pickDate('Date', '2027-01-04');
    expect(screen.getByRole('switch', { name: 'Mileage' })).not.toBeChecked();
  });

  it('bills the hours worked on a clock-change night once asked', async () => {
    const app = await openApp('/shift?date=2026-10-24');
    await pickTimes('22:00', '06:00');
    await pressControl('radio', 'Hours worked');
    await pressButton('Save shift');
    expect(app.listShifts()).toMatchObject([{ clockChangeMinutes: 60, payPence: 90_000 }]);
  });

  it.each([
    ['Save anyway', 2],
    ['Keep editing', 1],
  ])('warns of an overlap, where "%s" leaves %i shifts', async (answer, expectedCount) => {
    const app = await openApp('/shift?date=2027-01-04', { shifts: [createTestShift()] });
    await pressButton('Save shift');
    expect(screen.getByText(/It overlaps your 09:00–13:00/)).toBeOnTheScreen();
    await pressButton(answer);
    expect(app.listShifts()).toHaveLength(expectedCount);
  });

  it('claims unbilled miles for tax', async () => {
    const app = await openApp('/shift');
    await pressControl('switch', 'Mileage');
    await pressButton(/Miles and tax/);
    await typeText('Round trip', '8.7');
    await pressControl('switch', 'Claim miles for tax');
    await pressButton('Save shift');
    expect(app.listShifts()).toMatchObject([{ mileagePence: 0, roundTripMiles: 8.7, claimTaxMileage: true }]);
  });

  it('saves an extra', async () => {
    const app = await openApp('/shift');
    await pressButton('Add an extra');
    await pressControl('radio', 'Parking');
    await typeText('Amount', '4.8');
    await pressButton('Add extra');
    await pressButton('Save shift');
    expect(app.listShifts()[0].extras).toMatchObject([{ description: 'Parking', kind: 'expense', amountPence: 480 }]);
  });

  it('repeats fortnightly until the chosen date', async () => {
    const app = await openApp('/shift');
    await pressButton('Repeat, Never');
    await pressControl('radio', 'Every fortnight');
    await pickDate('Until', '2027-02-08');
    await pressButton('Save shift');
    expect(app.listShifts().map(shift => shift.date)).toEqual(['2027-01-10', '2027-01-24', '2027-02-07']);
  });

  it('says that repeats include the extras', async () => {
    await openApp('/shift');
    await pressButton('Add an extra');
    await pressControl('radio', 'Home visit');
    await typeText('Amount', '35');
    await pressButton('Add extra');
    await pressButton('Repeat, Never');
    await pressControl('radio', 'Every week');
    expect(screen.getByText(/more shifts, extras included$/)).toBeOnTheScreen();
  });

  it('repeats on picked dates', async () => {
    const app = await openApp('/shift');
    await pressButton('Repeat, Never');
    await pressControl('radio', 'On dates I pick');
    await pressControl('checkbox', 'Thursday 14 January');
    await pressButton('Save shift');
    expect(app.listShifts().map(shift => shift.date)).toEqual(['2027-01-10', '2027-01-14']);
  });

  it('keeps the form while a practice is added, and selects that practice', async () => {
    const app = await openApp('/shift');
    await pickTimes('10:00', '12:00');
    await typeText('Notes', 'Room 4');
    await pressButton('Practice, Fernhollow Surgery');
    await pressButton('Add a practice');
    await typeText('Name', 'Tarnwick Medical');
    await typeText('Hourly rate', '85');
    await pressButton('Save practice');
    expect(await screen.findByRole('button', { name: 'Practice, Tarnwick Medical' })).toBeOnTheScreen();
    await pressButton('Save shift');
    expect(app.listShifts()).toMatchObject([{ start: '10:00', notes: 'Room 4', payPence: 17_000 }]);
  });

  it('keeps the input when the device cannot store the shift', async () => {
    const app = await openApp('/shift');
    await typeText('Notes', 'Room 4');
    app.localStore.isFailing = true;
    await pressButton('Save shift');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Room 4');
    expect(app.listShifts()).toEqual([]);
  });

  it('asks before discarding edits', async () => {
    await openApp('/shift');
    await pressControl('radio', 'Afternoon');
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a saved shift', () => {
  it('keeps its amounts when its notes are edited after a rate change', async () => {
    const app = await openShift(
      { claimMileage: true, mileagePence: 900 },
      {
        profile: createTestProfile({ mileagePence: 60 }),
        practices: [createTestPractice({ hourlyRatePence: 15_000 })],
      },
    );
    await typeText('Notes', 'Room 4');
    await pressButton('Save shift');
    expect(app.listShifts()).toMatchObject([{ notes: 'Room 4', payPence: 40_000, mileagePence: 900 }]);
  });

  it('comes back when its deletion is undone', async () => {
    const app = await openShift();
    await pressMenuItem(/Delete shift/);
    expect(app.listShifts()).toEqual([]);
    await pressButton('Undo');
    expect(app.listShifts()).toMatchObject([{ id: 'shift-1' }]);
  });

  it('is duplicated onto today', async () => {
    const app = await openShift({ ratePence: 7500, payPence: 30_000 });
    await pressMenuItem(/Duplicate/);
    await pressButton('Save shift');
    expect(app.listShifts()).toMatchObject([{ id: 'shift-1' }, { date: '2027-01-10', payPence: 30_000 }]);
  });

  it('is cancelled for half its pay', async () => {
    const app = await openShift();
    await pressMenuItem(/Cancel shift/);
    await pressControl('radio', 'Half pay');
    await pressButton('Mark as cancelled');
    expect(app.listShifts()).toMatchObject([{ cancelled: true, cancellationFeePence: 20_000 }]);
  });

  it('can be edited again once reinstated', async () => {
    await openShift({ cancelled: true });
    await pressButton('Reinstate shift');
    expect(screen.getByRole('button', { name: 'Save shift' })).toBeOnTheScreen();
  });

  it('links to its invoice in place of the form once invoiced', async () => {
    const invoice = createTestInvoice({ shiftIds: ['shift-1'] });
    await openShift({ status: 'invoiced', invoiceId: invoice.id }, { invoices: [invoice] });
    expect(screen.getByRole('button', { name: 'View INV-0001' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Rate')).not.toBeOnTheScreen();
  });

  it('is reported missing for an unknown id', async () => {
    await openApp('/shift/unknown');
    expect(screen.getByText('Shift not found')).toBeOnTheScreen();
  });
});

describe('a shift that another device changes while its form is open', () => {
  const visit = { id: 'visit', description: 'Home visit', kind: 'fee', amountPence: 5000 } as const;
  const report = { id: 'report', description: 'Report', kind: 'fee', amountPence: 3000 } as const;

  async function openSyncedShift(overrides?: Partial<Shift>) {
    const app = await openShift(overrides);
    const pullShift = (changes: Partial<Shift>) =>
      app.pullRecord({ kind: 'shifts', record: createTestShift({ id: 'shift-1', ...overrides, ...changes }) });
    return { ...app, pullShift };
  }

  function pullInvoice(app: Awaited<ReturnType<typeof openSyncedShift>>) {
    const invoice = createTestInvoice({ shiftIds: ['shift-1'] });
    app.server.writeAsAdmin([{ kind: 'invoices', record: invoice }]);
    return app.pullShift({ status: 'invoiced', invoiceId: invoice.id });
  }

  it('keeps the other device’s changes to untouched fields', async () => {
    const app = await openSyncedShift();
    await typeText('Notes', 'Room 4');
    await app.pullShift({ ratePence: 12_000, extras: [visit] });
    await pressButton('Save shift');
    expect(app.listShifts()).toMatchObject([{ notes: 'Room 4', ratePence: 12_000, extras: [visit] }]);
  });

  it('keeps what the user typed over successive changes', async () => {
    const app = await openSyncedShift();
    await typeText('Notes', 'Room 4');
    await app.pullShift({ notes: 'Room 1' });
    await app.pullShift({ notes: 'Room 2' });
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Room 4');
  });

  it('keeps the user’s removal of an extra', async () => {
    const app = await openSyncedShift({ extras: [visit, report] });
    await pressButton(/Home visit/);
    await pressButton('Remove extra');
    await app.pullShift({ notes: 'Room 1' });
    await pressButton('Save shift');
    expect(app.listShifts()).toMatchObject([
      { notes: 'Room 1', extras: [{ description: 'Report', amountPence: 3000 }] },
    ]);
  });

  it('keeps the other device’s removal of an extra', async () => {
    const app = await openSyncedShift({ extras: [visit, report] });
    await typeText('Notes', 'Room 4');
    await app.pullShift({ extras: [report] });
    await pressButton('Save shift');
    expect(app.listShifts()).toMatchObject([{ extras: [{ description: 'Report', amountPence: 3000 }] }]);
  });

  it('keeps what the user typed when the shift is invoiced, and says why it cannot be saved', async () => {
    const app = await openSyncedShift();
    await typeText('Notes', 'Room 4');
    await pullInvoice(app);
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Room 4');
    expect(screen.getByText('This shift is now on INV-0001')).toBeOnTheScreen();
  });

  it('saves what the user typed once the invoice has been voided', async () => {
    const app = await openSyncedShift();
    await typeText('Notes', 'Room 4');
    await pullInvoice(app);
    await pressButton('View INV-0001');
    await pressMenuItem(/^Void$/);
    await pressButton('Void invoice');
    await pressButton('Back');
    await pressButton('Save shift');
    expect(app.listShifts()).toMatchObject([{ notes: 'Room 4', status: 'logged' }]);
  });

  it('saves what the user typed on a shift that was cancelled, which stays cancelled', async () => {
    const app = await openSyncedShift();
    await typeText('Notes', 'Room 4');
    await app.pullShift({ cancelled: true, cancellationFeePence: 20_000 });
    await pressButton('Save shift');
    expect(app.listShifts()).toMatchObject([{ notes: 'Room 4', cancelled: true, cancellationFeePence: 20_000 }]);
  });

  it('still asks before discarding what the user typed', async () => {
    const app = await openSyncedShift();
    await typeText('Notes', 'Room 4');
    await app.pullShift({ ratePence: 12_000 });
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the Shifts tab', () => {
  const records = {
    practices,
    shifts: [
      createTestShift({ notes: 'Duty doctor' }),
      createTestShift({ practiceId: 'ossery', date: '2027-01-05', status: 'draft' }),
    ],
  };

  function expectOnlyRow(practiceName: string) {
    expect(screen.getByRole('button', { name: / Jan, / })).toHaveAccessibleName(new RegExp(practiceName));
  }

  it('offers Add and Import while empty', async () => {
    await openApp('/shifts');
    expect(screen.getByText('No shifts yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add shift' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import from calendar' })).toBeOnTheScreen();
  });

  it('heads a month with its total', async () => {
    await openApp('/shifts', records);
    expect(await screen.findByText('1 shift · 1 draft · £400.00')).toBeOnTheScreen();
  });

  it('filters by practice', async () => {
    await openApp('/shifts', records);
    await pressButton('All practices');
    await pressControl('radio', /Ossery/);
    expectOnlyRow('Ossery');
  });

  it('filters by status', async () => {
    await openApp('/shifts', records);
    await pressButton('Any status');
    await pressControl('radio', 'Logged');
    expectOnlyRow('Fernhollow');
  });

  it('searches the notes', async () => {
    await openApp('/shifts', records);
    await pressButton('Search');
    await typeText('Search shifts', 'duty');
    expectOnlyRow('Fernhollow');
  });

  it('lists the shifts of the day chosen in the calendar', async () => {
    await openApp('/shifts?view=calendar', records);
    await pressControl('radio', 'Tuesday 5 January, 1 shift');
    expectOnlyRow('Ossery');
  });

  it('adds a shift on the day chosen in the calendar', async () => {
    const app = await openApp('/shifts?view=calendar', { shifts: [createTestShift()] });
    await pressControl('radio', 'Wednesday 20 January');
    await pressButton('Add shift');
    await pressButton('Save shift');
    expect(app.listShifts()[1].date).toBe('2027-01-20');
  });

  it('shows the day of a shift that was just saved', async () => {
    await openApp('/shifts?view=calendar', { shifts: [createTestShift()] });
    await pressButton('Add shift');
    await pickDate('Date', '2027-03-02');
    await pressButton('Save shift');
    expect(await screen.findByRole('radio', { name: 'Tuesday 2 March, 1 shift' })).toBeChecked();
  });

  it('shares the diary as a calendar file', async () => {
    const app = await openApp('/shifts', records);
    await pressMenuItem(/Export diary/);
    await act(async () => {});
    expect(app.services.sharing.shareFiles).toHaveBeenCalledWith([
      expect.objectContaining({ name: 'Locumfolio diary.ics', mimeType: 'text/calendar' }),
    ]);
  });
});

describe('draft shifts', () => {
  it('leads to the diary when no draft is left', async () => {
    await openApp('/drafts', { shifts: [createTestShift()] });
    await pressButton('See your shifts');
    expect(await screen.findByRole('heading', { name: 'Shifts' })).toBeOnTheScreen();
  });

  it('confirms the checked drafts, leaving an unchecked one and one without a rate', async () => {
    const shifts = [
      createTestShift({ status: 'draft' }),
      createTestShift({ status: 'draft', date: '2027-01-05', practiceId: 'ossery' }),
      createTestShift({ status: 'draft', date: '2027-01-06', ratePence: 0, payPence: 0 }),
    ];
    const app = await openApp('/drafts', { practices, shifts });
    await pressControl('checkbox', /Ossery/);
    await pressButton('Confirm 1 shift · £400.00');
    expect(app.listShifts().map(shift => shift.status)).toEqual(['logged', 'draft', 'draft']);
  });
});

describe('the next shift', () => {
  it('opens directions in the maps app of the platform', async () => {
    await openApp('/', { shifts: [createTestShift({ date: '2027-01-11' })] });
    await pressButton('Directions');
    const host = Platform.OS === 'ios' ? 'maps.apple.com' : 'www.google.com/maps';
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(`${host}.*=1%20Fern%20Lane%2C%20Otley`));
  });
});
