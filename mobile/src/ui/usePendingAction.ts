import { useRef, useState } from 'react';

/** Wraps `action` so that it cannot start again, as on a double tap, until the promise that it returns settles. */
export function usePendingAction(action: () => unknown): [runAction: () => void, isPending: boolean] {
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  function updatePending(value: boolean) {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction() {
    if (isPendingRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    updatePending(true);
    void result.finally(() => updatePending(false));
  }

  return [runAction, isPending];
}
