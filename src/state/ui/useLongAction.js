import { useCallback, useEffect, useRef, useState } from 'react';
import { pacer } from '../deck/pacer.js';
import { useAction } from './useAction.js';

/**
 * An action whose `work(onStep, ...values)` awaits `onStep(shareDone)` now and then. It has a
 * `progress`, null until there is any to show, and ends quietly on `cancel` or with its screen.
 */
export function useLongAction(work, handlers) {
  const [progress, setProgress] = useState(null);
  const controller = useRef(null);
  const cancel = useCallback(() => controller.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const action = useAction(async (...values) => {
    controller.current = new AbortController();
    const onStep = pacer({ signal: controller.current.signal, onProgress: setProgress });
    try {
      return await work(onStep, ...values);
    } catch (error) {
      if (error.code === 'cancelled') return null;
      throw error;
    } finally {
      setProgress(null);
    }
  }, handlers);
  return { ...action, progress, cancel };
}
