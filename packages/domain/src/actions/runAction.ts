import { findExceededPlanLimit } from '../billing/planLimits';
import {
  COLLECTION_NAMES,
  RECORD_SCHEMAS,
  type AccountData,
  type ChangeSet,
  type RecordKind,
} from '../records/accountData';
import { rejectInput, type Action, type ActionContext, type ActionFailure, type ActionResult } from './action';

function findInvalidRecord(kind: RecordKind, records: readonly unknown[]): ActionFailure | null {
  for (const record of records) {
    const issue = RECORD_SCHEMAS[kind].safeParse(record).error?.issues[0];
    if (issue)
      return rejectInput(
        issue.path.join('.'),
        'One of these values is too large or not valid. Check them and try again.',
      );
  }
  return null;
}

function validateChanges(changes: ChangeSet): ActionFailure | null {
  for (const kind of ['profile', 'prefs', ...COLLECTION_NAMES] as const) {
    const failure = findInvalidRecord(kind, [changes[kind] ?? []].flat());
    if (failure) return failure;
  }
  return null;
}

/** Runs `action`, then applies the checks that every edit must pass: the record schemas and the plan limits. */
export function runAction<Input, Value>(
  action: Action<Input, Value>,
  data: AccountData,
  input: Input,
  context: ActionContext,
): ActionResult<Value> {
  const result = action(data, input, context);
  if (!result.ok) return result;
  const validationFailure = validateChanges(result.changes);
  if (validationFailure) return validationFailure;
  const limitError = result.isRestoration ? null : findExceededPlanLimit(data, result.changes);
  return limitError ? { ok: false, error: limitError } : result;
}
