import { getMonth, type AccountData } from '@locumfolio/domain';
import { TEST_TODAY } from '@locumfolio/domain/testing';
import type { Page } from '@playwright/test';
import { createUniqueEmail } from '../support/accounts';
import { chooseFile, clickButton, getButton } from '../support/controls';

/** One screen in one state: a path, then any steps that lead from it to that state. */
export interface Scene {
  name: string;
  path: string;
  prepare?: (page: Page) => Promise<unknown>;
}

const STATEMENT =
  'Date,Description,Amount\n05/01/2027,LARCHGATE CAR PARK,-4.80\n06/01/2027,NORTHERN RAIL,-12.40\n06/01/2027,SUPERMARKET,-61.15\n07/01/2027,INTEREST,1.02\n';
const CALENDAR = [
  'BEGIN:VCALENDAR',
  'VERSION:2.0',
  'BEGIN:VEVENT',
  'UID:rota',
  'SUMMARY:Locum at Fernhollow',
  'DTSTART:20270116T090000',
  'DTEND:20270116T130000',
  'RRULE:FREQ=WEEKLY;COUNT=4',
  'END:VEVENT',
  'END:VCALENDAR',
].join('\r\n');

function clickButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await clickButton(page, name);
  };
}

function chooseTextFile(name: string, text: string, ...nextButtonNames: (string | RegExp)[]) {
  return async (page: Page) => {
    await chooseFile(getButton(page, /^Choose.* file/), { name, mimeType: 'text/plain', buffer: Buffer.from(text) });
    await clickButtons(...nextButtonNames)(page);
  };
}

function scrollToText(text: string) {
  return (page: Page) =>
    page
      .getByText(text, { exact: true })
      .last()
      .evaluate(element => element.scrollIntoView());
}

async function requestCode(page: Page) {
  await page.getByLabel('E-mail address').fill(createUniqueEmail());
  await clickButton(page, 'Send me a code');
  await page.getByLabel('Six-digit code').waitFor();
}

async function showSection(page: Page, name: string) {
  // The wide layout shows every section at once.
  const option = page.getByRole('radio', { name });
  if (await option.isVisible()) await option.click();
  await page
    .getByRole('heading', { name: /^(Earned|Spent) by/ })
    .last()
    .scrollIntoViewIfNeeded();
}

function createScenes(pathsByName: Record<string, string>): Scene[] {
  return Object.entries(pathsByName).map(([name, path]) => ({ name, path }));
}

export const SIGNED_OUT_SCENES: Scene[] = [
  ...createScenes({ 'sign-in': '/', privacy: '/privacy' }),
  { name: 'sign-in-error', path: '/', prepare: clickButtons('Send me a code') },
  { name: 'sign-in-code', path: '/', prepare: requestCode },
];

export const EMPTY_ACCOUNT_SCENES = createScenes({
  'empty-home': '/',
  'empty-shifts': '/shifts',
  'empty-practices': '/practices',
  'empty-invoices': '/invoices',
  'empty-finance': '/finance',
  'empty-new-shift': '/shift',
  'empty-new-invoice': '/new-invoice',
  'empty-debts': '/debts',
  'empty-drafts': '/drafts',
  'empty-tax': '/tax',
  'empty-pension': '/pension',
  'free-settings': '/settings',
  'free-statement-import': '/import-statement',
  paywall: '/pro?limit=shiftsPerMonth',
  'not-found': '/invoice/unknown',
});

export function listSeededScenes(data: AccountData): Scene[] {
  const invoices = [...data.invoices.values()];
  const shifts = [...data.shifts.values()];
  const overdueId = invoices.find(invoice => invoice.status === 'sent')!.id;
  const paidId = invoices.findLast(invoice => invoice.status === 'paid' && invoice.snapshot.pension)!.id;
  const loggedShiftPath = `/shift/${shifts.find(shift => shift.status === 'logged')!.id}`;
  const [practiceId] = data.practices.keys();
  return [
    ...createScenes({
      home: '/',
      shifts: '/shifts?view=list',
      'shifts-no-matches': '/shifts?status=draft',
      'shifts-calendar': '/shifts?view=calendar',
      'new-shift': '/shift',
      'shift-editor': loggedShiftPath,
      'shift-invoiced': `/shift/${shifts.findLast(shift => shift.invoiceId && shift.extras.length > 0)!.id}`,
      'calendar-import': '/import-calendar',
      practices: '/practices',
      practice: `/practice/${practiceId}`,
      'practice-editor': `/edit-practice/${practiceId}`,
      invoices: `/invoices?invoiceId=${overdueId}`,
      'invoice-overdue': `/invoice/${overdueId}`,
      'invoice-paid': `/invoice/${paidId}`,
      'new-invoice': `/new-invoice?practiceId=${practiceId}`,
      'invoice-all': '/invoice-all',
      reissue: `/reissue/${overdueId}`,
      'record-payment': `/record-payment?invoiceId=${overdueId}`,
      debts: '/debts',
      chase: `/chase/${overdueId}`,
      finance: '/finance',
      'expense-editor': '/expense',
      'statement-import': '/import-statement',
      exports: '/exports',
      pension: '/pension',
      'form-b': `/form-b/${getMonth(TEST_TODAY)}`,
      tax: '/tax',
      settings: '/settings',
      profile: '/settings/profile',
      'bank-details': '/settings/bank',
      'invoice-settings': '/settings/invoicing',
      'pension-settings': '/settings/pension',
      notifications: '/settings/notifications',
      sync: '/settings/sync',
      'delete-account': '/settings/delete-account',
    }),
    {
      name: 'finance-tax-year',
      path: '/finance',
      prepare: page => page.getByRole('radio', { name: /Tax year/ }).click(),
    },
    { name: 'finance-categories', path: '/finance', prepare: page => showSection(page, 'Categories') },
    { name: 'tax-estimate', path: '/tax', prepare: scrollToText('How the estimate is worked out') },
    { name: 'tax-mtd', path: '/tax', prepare: scrollToText('Making Tax Digital') },
    { name: 'tax-inputs', path: '/tax', prepare: clickButtons(/^Other income/) },
    { name: 'shifts-filter', path: '/shifts', prepare: clickButtons('All practices') },
    { name: 'shift-extra', path: loggedShiftPath, prepare: clickButtons('Add an extra') },
    { name: 'shift-cancel', path: loggedShiftPath, prepare: clickButtons('More', /^(Cancel|Mark as cancel)/) },
    {
      name: 'invoice-preview',
      path: `/new-invoice?practiceId=${practiceId}`,
      prepare: clickButtons('Preview invoice'),
    },
    { name: 'practice-errors', path: '/edit-practice', prepare: clickButtons('Save practice') },
    { name: 'invoice-menu', path: `/invoice/${overdueId}`, prepare: clickButtons('More') },
    { name: 'invoice-void', path: `/invoice/${overdueId}`, prepare: clickButtons('More', /^Void(?! and)/) },
    { name: 'invoice-mark-paid', path: `/invoice/${overdueId}`, prepare: clickButtons('Mark paid') },
    { name: 'calendar-events', path: '/import-calendar', prepare: chooseTextFile('rota.ics', CALENDAR) },
    { name: 'statement-mapping', path: '/import-statement', prepare: chooseTextFile('statement.csv', STATEMENT) },
    {
      name: 'statement-review',
      path: '/import-statement',
      prepare: chooseTextFile('statement.csv', STATEMENT, 'Continue'),
    },
    { name: 'statement-error', path: '/import-statement', prepare: chooseTextFile('statement.pdf', '%PDF-1.7') },
    // The remaining scenes change the account or the connection.
    {
      name: 'statement-result',
      path: '/import-statement',
      prepare: chooseTextFile('statement.csv', STATEMENT, 'Continue', /^Import 3/),
    },
    { name: 'drafts', path: '/import-calendar', prepare: chooseTextFile('rota.ics', CALENDAR, /^Select 4/, /^Add 4/) },
    { name: 'offline', path: '/', prepare: page => page.context().setOffline(true) },
  ];
}
