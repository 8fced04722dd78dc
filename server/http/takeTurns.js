import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Starts one request in each turn of the event loop, in order of arrival. Node accepts one new
 * connection a turn, so a turn that answered every waiting request would keep newcomers out.
 */
export function takeTurns(app) {
  let lastTurn = Promise.resolve();
  app.addHook('onRequest', () => (lastTurn = lastTurn.then(() => nextTurn())));
}
