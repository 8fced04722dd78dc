import { dealIfAny, poolOf } from './deal.js';
import { passPool, readToday } from './rounds.js';

const ALL = -1;

async function passStanding(library, request) {
  const pool = await poolOf(library, { ...request, ...passPool(request), length: ALL });
  const tries = await library.study.firstTries(request.collectionId, request.since);
  return { ...tries, done: Math.max(0, tries.answered - pool.missed.length), left: pool.size };
}

/**
 * What can follow a finished session: the plan of `today`, or how its `pass` through a collection
 * stands, and the requests to play `again` and to `retry` its misses. Each is there only if it works.
 */
export async function sequelTo(library, { id, request, missed }, plan) {
  if (request.chain === 'today') return { today: await readToday(library, plan, request) };
  const pass = request.chain ? await passStanding(library, request) : null;
  if (pass?.left > 0) return { pass };

  const again = { ...request, since: undefined, retry: undefined };
  const trial = { ...again, length: 1, fallsBack: pass !== null };
  const canPlayAgain = (await dealIfAny(library, trial, Math.random)).length > 0;
  const canRetry = !pass && missed.some((item) => !item.setAside);
  return {
    pass,
    again: canPlayAgain ? again : null,
    retry: canRetry ? { ...request, retry: id } : null,
  };
}
