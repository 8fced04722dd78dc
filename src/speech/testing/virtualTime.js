import { setImmediate as settle } from 'node:timers/promises';

/**
 * Replaces setTimeout until `restore()`. Unlike node:test's mock timers, `pass` lets promises
 * settle between one timer and the next, as they would in real time.
 */
export function virtualTime() {
  const real = { setTimeout, clearTimeout };
  const timers = new Set();
  let now = 0;

  globalThis.setTimeout = (callback, ms = 0) => {
    const timer = { callback, at: now + ms };
    timers.add(timer);
    return timer;
  };
  globalThis.clearTimeout = (timer) => timers.delete(timer);

  async function pass(ms) {
    const until = now + ms;
    for (;;) {
      await settle();
      const [next] = [...timers].sort((a, b) => a.at - b.at);
      if (!next || next.at > until) break;
      timers.delete(next);
      now = next.at;
      next.callback();
    }
    now = until;
  }

  return { pass, restore: () => Object.assign(globalThis, real) };
}
