import type { ChangeSet } from '@locumfolio/domain';
import { createTestExpense, createTestInvoice, createTestProfile } from '@locumfolio/domain/testing';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { pressButton, pressControl, renderApp, typeText } from '../../testing';

const STATEMENT = `Date,Description,Amount,Status
04/01/2027,LARCHGATE PARKING,-4.50,Completed
05/01/2027,LARCHGATE PARKING,-4.50,Completed
06/01/2027,OSSERY RAIL,-28.40,Completed
07/01/2027,FERNHOLLOW INV-0001,400.00,Completed
08/01/2027,VELLUM JOURNALS,-15.00,Pending`;

const POSITIVE_STATEMENT = 'Date,Description,Amount\n04/01/2027,OSSERY RAIL,28.40';

async function chooseFile() {
  await pressButton('Import statement');
  await pressButton('Choose file');
}

async function openStatement(text: string, records?: ChangeSet) {
  const file = { name: 'january.csv', size: text.length, readBytes: async () => new TextEncoder().encode(text) };
  const app = await renderApp({ records, path: '/finance', services: { filePicker: { pickFile: async () => file } } });
  await chooseFile();
  return { ...app, listExpenses: () => [...app.getData().expenses.values()] };
}

async function reviewStatement(records?: ChangeSet) {
  const app = await openStatement(STATEMENT, records);
  await pressButton('Continue');
  return app;
}

function pressImport() {
  return pressButton(/^Import \d/);
}

describe('choosing a file', () => {
  it('offers Pro instead of the picker on the free plan', async () => {
    await renderApp({ records: { profile: createTestProfile({ entitlement: 'free' }) }, path: '/import-statement' });
    expect(await screen.findByRole('button', { name: 'See Pro' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Choose file' })).toBeNull();
  });

  it('is where the hardware back button leads from the columns', async () => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await openStatement(STATEMENT);
    await screen.findByRole('heading', { name: 'Check the columns' });
    const [, handleBackPress] = addListenerSpy.mock.lastCall;
    await act(async () => handleBackPress());
    expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
  });

  it('names the cause when the file is a PDF', async () => {
    await openStatement('%PDF-1.7');
    expect(await screen.findByText('Couldn’t read this file')).toBeOnTheScreen();
    expect(screen.getByText(/This is a PDF/)).toBeOnTheScreen();
  });

  it('refuses a file over 20 MB without reading it', async () => {
    const file = { name: 'large.csv', size: 21 * 1024 * 1024, readBytes: jest.fn() };
    await renderApp({ path: '/finance', services: { filePicker: { pickFile: async () => file } } });
    await chooseFile();
    expect(await screen.findByText(/over 20 MB/)).toBeOnTheScreen();
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});

describe('the mapping', () => {
  it('updates the preview when the date order changes', async () => {
    await openStatement(STATEMENT);
    await pressButton('Date order, Day first');
    await pressControl('radio', /Month first/);
    expect(screen.getByText('1 April 2027')).toBeOnTheScreen();
  });

  it('cannot be confirmed until its question is answered', async () => {
    await openStatement(POSITIVE_STATEMENT);
    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
    await pressButton('I spent it');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  it('offers each reading of a doubtful date', async () => {
    await openStatement('01/04/2027,A,-1.00\n01/05/2027,B,-2.00\n01/06/2027,C,-3.00');
    await pressButton('4 January 2027');
    expect(screen.getByText('6 January 2027')).toBeOnTheScreen();
  });

  it('is remembered for the next file of that layout', async () => {
    await openStatement(POSITIVE_STATEMENT);
    await pressButton('I received it');
    await pressButton('Continue');
    await pressButton('Done');
    await chooseFile();
    expect(await screen.findByRole('button', { name: 'Spending is, Negative' })).toBeOnTheScreen();
  });
});

describe('the review', () => {
  it('leaves unchecked a row that matches a manual expense', async () => {
    await reviewStatement({ expenses: [createTestExpense({ date: '2027-01-06', amountPence: 2840 })] });
    expect(await screen.findByRole('checkbox', { name: /OSSERY RAIL.*May repeat/ })).not.toBeChecked();
  });

  it('applies Select all to the search results only', async () => {
    const app = await reviewStatement();
    await typeText('Search the statement', 'parking');
    await pressControl('checkbox', 'Select all matches');
    await pressImport();
    expect(app.listExpenses()).toMatchObject([{ description: 'OSSERY RAIL', source: 'statement' }]);
  });

  it('gives a chosen category to every row of the merchant', async () => {
    const app = await reviewStatement();
    await pressButton(/Category of LARCHGATE/);
    await pressControl('radio', 'Parking and tolls');
    await pressImport();
    expect(app.listExpenses().map(expense => expense.travelType)).toEqual(['parking', 'parking', null]);
  });

  it('stays open when the save fails', async () => {
    const app = await reviewStatement();
    app.localStore.isFailing = true;
    await pressImport();
    expect(screen.getByRole('button', { name: 'Import 3 expenses · £37.40' })).toBeOnTheScreen();
  });
});

describe('the result', () => {
  it('accounts for every row', async () => {
    await reviewStatement();
    await pressControl('checkbox', /OSSERY RAIL/);
    await pressImport();
    const counts = screen.getAllByText(/^\d+ (expenses imported|unselected row|credit|skipped row)$/);
    expect(counts.map(count => count.props.children)).toEqual([
      '2 expenses imported',
      '1 unselected row',
      '1 credit',
      '1 skipped row',
    ]);
  });

  it('offers to record a credit that pays an invoice', async () => {
    await reviewStatement({ invoices: [createTestInvoice()] });
    await pressImport();
    expect(screen.getByText('The invoice number matches')).toBeOnTheScreen();
  });

  it('can be undone and then repeated', async () => {
    const app = await reviewStatement();
    await pressImport();
    await pressButton('Undo import');
    expect(app.listExpenses()).toHaveLength(0);
    await pressImport();
    expect(app.listExpenses()).toHaveLength(3);
  });

  it('reports duplicates on a second import', async () => {
    await reviewStatement();
    await pressImport();
    await pressButton('Done');
    await chooseFile();
    await pressButton('Continue');
    expect(await screen.findByText('3 duplicates')).toBeOnTheScreen();
  });

  it('keeps identical charges apart across batches', async () => {
    const app = await openStatement(`Date,Description,Amount${'\n04/01/2027,PARKING,-1.00'.repeat(2001)}`);
    await pressButton('Continue');
    await pressImport();
    await screen.findByText('2,001 expenses imported');
    expect(app.listExpenses()).toHaveLength(2001);
  });
});
