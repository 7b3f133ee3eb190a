import { useState } from 'react';

/**
 * Returns `value`, or the last defined one while it is undefined. It keeps a form and its input on screen when the
 * record is deleted or locked, which sync can do at any time. Objects are compared by reference.
 */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
