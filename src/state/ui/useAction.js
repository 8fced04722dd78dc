import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { whenOwnChangesShow } from '../library/queries.js';

/**
 * Runs an async action once at a time, so a double tap does nothing twice. `onDone` comes after the
 * screens underneath show its result. A failure is kept in `error`, or handed to `onError`.
 */
export function useAction(work, handlers) {
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { action: work, ...handlers };
  });
  const isRunning = useRef(false);
  const [{ busy, error }, setStatus] = useState({ busy: false, error: null });

  const run = useCallback(async (...values) => {
    const { action, onDone, onError } = latest.current;
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus({ busy: true, error: null });
    try {
      const result = await action(...values);
      await whenOwnChangesShow();
      setStatus({ busy: false, error: null });
      onDone?.(result, ...values);
    } catch (failure) {
      setStatus({ busy: false, error: onError ? null : failure });
      onError?.(failure, ...values);
    } finally {
      isRunning.current = false;
    }
  }, []);

  return { run, busy, error };
}
