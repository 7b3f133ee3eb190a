import { createTestAccount, createTestContext, createTestShift } from '../testing';
import { acceptChanges } from './action';
import { runAction } from './runAction';

const storeChanges = (_data, changes) => acceptChanges(changes);

describe('runAction', () => {
  it('returns the changes of an action whose records are valid', () => {
    const changes = { shifts: [createTestShift()] };
    expect(runAction(storeChanges, createTestAccount(), changes, createTestContext())).toMatchObject({
      ok: true,
      changes,
    });
  });

  it('rejects a record that the server would refuse', () => {
    const changes = { shifts: [createTestShift({ payPence: -1 })] };
    expect(runAction(storeChanges, createTestAccount(), changes, createTestContext())).toMatchObject({
      ok: false,
      error: { kind: 'invalidInput', field: 'payPence' },
    });
  });
});
