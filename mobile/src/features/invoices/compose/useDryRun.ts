import type { Action, ActionResult } from '@locumfolio/domain';
import { useCallback } from 'react';
import { useAccountData, useToday } from '../../../store';

/** Returns a function that runs an action on the current records and saves nothing. */
export function useDryRun() {
  const data = useAccountData();
  const today = useToday();
  return useCallback(
    <Input, Value>(action: Action<Input, Value>, input: Input): ActionResult<Value> =>
      action(data, input, { now: 0, today, createId: () => 'preview' }),
    [data, today],
  );
}
