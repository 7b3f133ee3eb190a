import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createTextInput, MAX_PENCE, RECORD_SCHEMAS, TEXT_LIMITS, type RecordKind } from '@locumfolio/domain';
import * as z from 'zod';
import { createRulesHarness, type RulesHarness } from '../testing/createRulesHarness';
import { FULL_RECORDS } from '../testing/rulesFixtures';

let harness: RulesHarness;
beforeAll(async () => {
  harness = await createRulesHarness();
});
beforeEach(() => harness.reset());
afterAll(() => harness.dispose());

/** Fields whose valid values depend on the path, the head or the stored document. Other tests cover them. */
const CONTEXT_DEPENDENT_FIELDS = [
  'id',
  'userId',
  'revision',
  'updatedAt',
  'deleted',
  'email',
  'createdAt',
  'entitlement',
  'source',
];

/** Returns each allowed constant of `field`, and the values on both sides of each of its bounds. */
function listBoundaryValues(field: z.core.JSONSchema.JSONSchema): unknown[] {
  const { anyOf = [], enum: constants = [], minimum, maximum, minLength, maxLength } = field;
  return [
    ...constants,
    ...anyOf.flatMap(listBoundaryValues),
    ...(minimum === undefined ? [] : [minimum - 1, minimum, minimum + 0.5]),
    ...(maximum === undefined ? [] : [maximum, maximum + 1]),
    ...(minLength === undefined ? [] : ['']),
    ...(maxLength === undefined ? [] : ['x'.repeat(maxLength), 'x'.repeat(maxLength + 1)]),
  ];
}

async function isPushAccepted(kind: RecordKind, overrides: object): Promise<boolean> {
  try {
    await harness.pushRecord(kind, overrides);
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
  await harness.reset();
  return true;
}

describe.each(Object.keys(RECORD_SCHEMAS) as RecordKind[])('%s', kind => {
  const schema = RECORD_SCHEMAS[kind];
  const fields = z.toJSONSchema(schema).properties as Record<string, z.core.JSONSchema.JSONSchema>;

  it.each(Object.keys(fields))('requires %s', name => assertFails(harness.pushRecord(kind, { [name]: undefined })));

  it.each(Object.keys(fields).filter(name => !CONTEXT_DEPENDENT_FIELDS.includes(name)))(
    'accepts the same values of %s as the zod schema',
    async name => {
      for (const value of [null, 'text', ...listBoundaryValues(fields[name]!)]) {
        const isValid = schema.safeParse({ ...FULL_RECORDS[kind], [name]: value }).success;
        const isAccepted = await isPushAccepted(kind, { [name]: value });
        expect({ value, isAccepted }).toEqual({ value, isAccepted: isValid });
      }
    },
  );

  it.each([{ role: 'admin' }, { id: 'other' }, { userId: 'user-2' }, { updatedAt: -1 }, { deleted: 'no' }])(
    'refuses %j',
    overrides => assertFails(harness.pushRecord(kind, overrides)),
  );
});

describe('money', () => {
  it.each([-1, 0.5, MAX_PENCE + 1, '400'])('refuses a pay of %j pence', payPence =>
    assertFails(harness.pushRecord('shifts', { payPence })),
  );

  it('accepts a signed amount of negative zero', () =>
    assertSucceeds(harness.pushRecord('pensionSubmissions', { employeeContributionPence: -0 })));
});

describe('text', () => {
  it.each(['é', '病', '😀'])('accepts the longest run of %s that a form accepts', character => {
    const input = createTextInput(TEXT_LIMITS.description);
    let description = character.repeat(TEXT_LIMITS.description);
    while (!input.safeParse(description).success) description = description.slice(character.length);
    return assertSucceeds(harness.pushRecord('expenses', { description }));
  });
});

describe('the profile', () => {
  it.each([{ entitlement: 'pro' }, { email: 'ben@example.com' }, { createdAt: 1 }, { deleted: true }])(
    'refuses the change %j',
    overrides => assertFails(harness.pushRecord('profile', overrides)),
  );
});

describe('an invoice', () => {
  const { snapshot } = FULL_RECORDS.invoices;

  it.each([
    ['an unknown field', { note: '' }],
    ['no lines', { lines: [] }],
    ['an overlong payee', { bank: { ...snapshot.bank, payee: 'x'.repeat(TEXT_LIMITS.name + 1) } }],
    ['a negative pension contribution', { pension: { ...snapshot.pension, employerContributionPence: -1 } }],
  ])('is refused when its snapshot has %s', (_, overrides) =>
    assertFails(harness.pushRecord('invoices', { snapshot: { ...snapshot, ...overrides } })),
  );

  describe('once stored', () => {
    beforeEach(() => harness.storeRecord('invoices'));

    it.each([
      ['number', 'INV-0002'],
      ['snapshot', { ...snapshot, bank: { ...snapshot.bank, accountNumber: '87654321' } }],
      ['totalPence', 1],
      ['shiftIds', ['other-shift']],
      ['issueDate', '2027-01-01'],
    ])('keeps its %s', (name, value) => assertFails(harness.pushRecord('invoices', { [name]: value })));

    it.each([{ dueDate: '2027-03-01' }, { status: 'void' }, { payments: [] }])('accepts the change %j', overrides =>
      assertSucceeds(harness.pushRecord('invoices', overrides)),
    );
  });
});

describe('a statement expense', () => {
  const pushStatementExpense = (overrides = {}) =>
    harness.pushRecord('expenses', { source: 'statement', ...overrides });

  it('can be created with Pro', async () => {
    await harness.storeRecord('profile', { entitlement: 'pro' });
    await assertSucceeds(pushStatementExpense());
  });

  it('cannot be created without Pro', () => assertFails(pushStatementExpense()));

  it('cannot be created as a tombstone without Pro', () => assertFails(pushStatementExpense({ deleted: true })));

  it.each([
    { wasDeleted: false, deleted: false },
    { wasDeleted: false, deleted: true },
    { wasDeleted: true, deleted: false },
  ])('cannot replace a manual expense without Pro: %j', async ({ wasDeleted, deleted }) => {
    await harness.storeRecord('expenses', { source: 'manual', deleted: wasDeleted });
    await assertFails(pushStatementExpense({ deleted }));
  });

  it('can be restored after Pro lapses', async () => {
    await harness.storeRecord('expenses', { source: 'statement', deleted: true });
    await assertSucceeds(pushStatementExpense());
  });

  it.each([{ amountPence: 999 }, { deleted: true }])('accepts the change %j after Pro lapses', async overrides => {
    await harness.storeRecord('expenses', { source: 'statement' });
    await assertSucceeds(pushStatementExpense(overrides));
  });
});
