import { HOUR } from '../src/rules/time.js';

/**
 * Runs `work(signal)` every hour while the app is open, one run at a time. Gives a function that
 * asks for one more run, and resolves when it has ended. A failure is logged.
 */
export function backgroundTask(app, name, work) {
  const closing = new AbortController();
  const { signal } = closing;
  const logFailure = (error) => signal.aborted || app.log.error({ err: error }, `${name} failed`);
  let lastRun = Promise.resolve();
  const run = () => (lastRun = lastRun.then(() => work(signal)).catch(logFailure));

  const timer = setInterval(run, HOUR).unref();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    closing.abort();
    await lastRun;
  });
  return run;
}
