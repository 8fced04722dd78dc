import { AppState } from 'react-native';
import { Refusal } from '../../rules/Refusal.js';

const SLICE_MS = 12;
const REPORT_MS = 200;

/**
 * Gives a step for long work to await with its share done. It lets the screen draw about once a
 * frame, tells `onProgress` now and then, and refuses as `cancelled` once `signal` is aborted.
 */
export function pacer({ signal, onProgress }) {
  let drawnAt = performance.now();
  let reportedAt = drawnAt;
  return async (share) => {
    const now = performance.now();
    if (now - reportedAt > REPORT_MS) {
      reportedAt = now;
      onProgress(share);
    }
    // In the background nothing is drawn, and a timer takes a second or never ends.
    if (now - drawnAt > SLICE_MS && AppState.currentState !== 'background') {
      await new Promise((resolve) => setTimeout(resolve));
      drawnAt = performance.now();
    }
    if (signal.aborted) throw new Refusal('cancelled');
  };
}
