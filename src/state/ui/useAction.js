import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { whenOwnChangesShow } from '../library/queries.js';

/**
 * Runs an async action once at a time, so a double tap does nothing twice. `onDone` comes after the
 * screens underneath show its result. A failure is kept in `error`, or handed to `onError`.
 * Without `hasStatus`, running it does not draw the calling screen again.
 */
export function useAction(work, handlers) {
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { action: work, ...handlers };
  });
  const isRunning = useRef(false);
  const [{ busy, error }, setStatus] = useState({ busy: false, error: null });

  const run = useCallback(async (...values) => {
    const { action, onDone, onError, hasStatus = true } = latest.current;
    const report = (status) => hasStatus && setStatus(status);
    if (isRunning.current) return;
    isRunning.current = true;
    report({ busy: true, error: null });
    try {
      const result = await action(...values);
      await whenOwnChangesShow();
      report({ busy: false, error: null });
      onDone?.(result, ...values);
    } catch (failure) {
      report({ busy: false, error: onError ? null : failure });
      onError?.(failure, ...values);
    } finally {
      isRunning.current = false;
    }
  }, []);

  return { run, busy, error };
}
