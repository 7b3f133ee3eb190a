import { createInitialRecords, type Expense, type Invoice } from '@locumfolio/domain';
import { createTestExpense, createTestInvoice, createTestPayment, TEST_TODAY } from '@locumfolio/domain/testing';
import { range } from 'es-toolkit';
import { ACCOUNT_PAGE_SIZE } from '../accounts/listAccountPages';
import { getReceiptDirectory } from '../receipts/receiptFiles';
import { RATE_LIMIT_COLLECTION } from '../signIn/rateLimits';
import { SIGN_IN_CODE_COLLECTION } from '../signIn/signInCodes';
import { createTestBackend, EMAIL, type TestBackend } from '../testing/createTestBackend';

jest.mock('firebase-functions/logger');

const DAY_MS = 24 * 60 * 60 * 1000;

let backend: TestBackend;
let userId: string;

beforeEach(async () => {
  backend = createTestBackend();
  userId = await backend.signIn();
});
afterEach(() => backend.dispose());

async function runAfterDays(dayCount: number) {
  backend.clock.now += dayCount * DAY_MS;
  await backend.runDailyMaintenance();
}

describe('overdue notices', () => {
  async function saveOverdueInvoice(overrides: Partial<Invoice> = {}, ownerId = userId) {
    const invoice = createTestInvoice({ dueDate: '2027-01-09', ...overrides });
    await backend.getDocuments(ownerId).invoices.doc(invoice.id).set(invoice);
  }

  async function createAccountWithOverdueInvoice(ownerId: string) {
    const { profile, prefs } = createInitialRecords(ownerId, `${ownerId}@example.com`, 0);
    const documents = backend.getDocuments(ownerId);
    await documents.head.set({ revision: 1, epoch: 'epoch', schemaVersion: 1, deletedAt: null });
    await Promise.all([documents.profile.set(profile), documents.prefs.set(prefs), saveOverdueInvoice({}, ownerId)]);
  }

  it('e-mails the user the unpaid balance', async () => {
    await saveOverdueInvoice({ totalPence: 40_000, payments: [createTestPayment({ amountPence: 15_050 })] });
    await backend.runDailyMaintenance();
    expect(backend.sentMessages).toMatchObject([
      {
        to: EMAIL,
        subject: 'Invoice INV-0001 to Fernhollow Surgery is overdue',
        text: expect.stringContaining('£249.50'),
      },
    ]);
  });

  it('sends one e-mail per invoice, however often it runs', async () => {
    await saveOverdueInvoice({ number: 'INV-0001' });
    await saveOverdueInvoice({ number: 'INV-0002' });
    await backend.runDailyMaintenance();
    await runAfterDays(1);
    expect(backend.sentMessages).toHaveLength(2);
  });

  it.each<Partial<Invoice>>([{ dueDate: TEST_TODAY }, { status: 'draft' }, { status: 'paid' }, { status: 'void' }])(
    'sends nothing for an invoice with %j',
    async overrides => {
      await saveOverdueInvoice(overrides);
      await backend.runDailyMaintenance();
      expect(backend.sentMessages).toEqual([]);
    },
  );

  it('sends nothing when the user has turned the notice off', async () => {
    await saveOverdueInvoice();
    await backend.getDocuments(userId).prefs.update({ overdueInvoice: false });
    await backend.runDailyMaintenance();
    expect(backend.sentMessages).toEqual([]);
  });

  it('escapes the user’s text in the HTML', async () => {
    await saveOverdueInvoice({ number: '<b>1</b>' });
    await backend.runDailyMaintenance();
    expect(backend.sentMessages[0]?.html).toContain('&lt;b&gt;1&lt;/b&gt;');
  });

  it('reaches the users on every page', async () => {
    await Promise.all(range(ACCOUNT_PAGE_SIZE + 1).map(index => createAccountWithOverdueInvoice(`user${index}`)));
    await backend.runDailyMaintenance();
    expect(backend.sentMessages).toHaveLength(ACCOUNT_PAGE_SIZE + 1);
  });

  it('reaches other users when one address fails', async () => {
    await Promise.all(['ann', 'ben'].map(createAccountWithOverdueInvoice));
    backend.rejectedAddresses.add('ann@example.com');
    await backend.runDailyMaintenance();
    expect(backend.sentMessages).toMatchObject([{ to: 'ben@example.com' }]);
  });

  it('retries a failed delivery on the next run', async () => {
    await saveOverdueInvoice();
    backend.rejectedAddresses.add(EMAIL);
    await backend.runDailyMaintenance();
    backend.rejectedAddresses.clear();
    await runAfterDays(1);
    expect(backend.sentMessages).toHaveLength(1);
  });
});

describe('receipt files', () => {
  const listFiles = () => backend.objectStore.listNames(getReceiptDirectory(userId));
  const saveExpense = (overrides: Partial<Expense>) =>
    backend
      .getDocuments(userId)
      .expenses.doc('expense')
      .set(createTestExpense({ receiptPath: 'receipt.jpg', ...overrides }));

  beforeEach(() => backend.uploadReceipt(userId));

  it('keeps a file that an expense refers to', async () => {
    await saveExpense({});
    await backend.runDailyMaintenance();
    await runAfterDays(365);
    expect(await listFiles()).toEqual(['receipt.jpg']);
  });

  it('keeps an unreferenced file for 29 days', async () => {
    await backend.runDailyMaintenance();
    await runAfterDays(29);
    expect(await listFiles()).toEqual(['receipt.jpg']);
  });

  it('removes a file 30 days after its expense was deleted', async () => {
    await saveExpense({ deleted: true });
    await backend.runDailyMaintenance();
    await runAfterDays(30);
    expect(await listFiles()).toEqual([]);
  });

  it('restarts the 30 days when an expense refers to the file in between', async () => {
    await backend.runDailyMaintenance();
    await saveExpense({});
    await runAfterDays(10);
    await saveExpense({ deleted: true });
    await runAfterDays(25);
    expect(await listFiles()).toEqual(['receipt.jpg']);
  });
});

describe.each([SIGN_IN_CODE_COLLECTION, RATE_LIMIT_COLLECTION])('%s', collectionName => {
  const countDocuments = async () => (await backend.firestore.collection(collectionName).get()).size;

  beforeEach(() => backend.requestCode());

  it('keeps unexpired documents', async () => {
    const documentCount = await countDocuments();
    await backend.runDailyMaintenance();
    expect(await countDocuments()).toBe(documentCount);
  });

  it('removes expired documents', async () => {
    await runAfterDays(1);
    expect(await countDocuments()).toBe(0);
  });
});
