import type { IsoDate } from '../core/dates';
import type { AccountData, ChangeSet } from '../records/accountData';

export interface ActionContext {
  /** Epoch milliseconds. */
  now: number;
  today: IsoDate;
  createId(): string;
}

export type PlanLimit = 'shiftsPerMonth' | 'invoices' | 'statementImport';

/** Why an action changed nothing. `message` is shown to the user. */
export type ActionError =
  | { kind: 'invalidInput'; field: string; message: string }
  | { kind: 'invalidState'; message: string }
  | { kind: 'limitReached'; limit: PlanLimit; message: string }
  | { kind: 'storageFailed'; message: string };

export interface ActionFailure {
  ok: false;
  error: ActionError;
}

export interface ActionSuccess<Value> {
  ok: true;
  changes: ChangeSet;
  value: Value;
  /** True when `changes` brings back deleted records, which plan limits do not count as new. */
  isRestoration?: boolean;
}

export type ActionResult<Value = void> = ActionSuccess<Value> | ActionFailure;

/** One user action: a pure function from the current records to the changed ones. Run it with `runAction`. */
export type Action<Input, Value = void> = (
  data: AccountData,
  input: Input,
  context: ActionContext,
) => ActionResult<Value>;

export function acceptChanges(changes: ChangeSet): ActionSuccess<void>;
export function acceptChanges<Value>(changes: ChangeSet, value: Value): ActionSuccess<Value>;
export function acceptChanges(changes: ChangeSet, value?: unknown): ActionSuccess<unknown> {
  return { ok: true, changes, value };
}

/** Rejects the value of one form field. */
export function rejectInput(field: string, message: string): ActionFailure {
  return { ok: false, error: { kind: 'invalidInput', field, message } };
}

/** Rejects an action that the current records do not allow. */
export function rejectAction(message: string): ActionFailure {
  return { ok: false, error: { kind: 'invalidState', message } };
}

/** Returns the fields that every new record starts with. */
export function createRecordFields(data: AccountData, context: ActionContext, id = context.createId()) {
  return { id, userId: data.profile.id, updatedAt: context.now, revision: 0, deleted: false };
}
