import { toItemFilter } from './itemFilter.js';
import { MODE_IDS, MODES, SESSION_LENGTHS } from './modes.js';

// An address carries text, and anyone can type one.
const isOn = (value) => value === true || value === 'true';

const wholeNumber = (value) => (/^[1-9]\d{0,14}$/.test(value) ? Number(value) : undefined);

/**
 * The session that a route's params ask for. `chain` is `today` or `all`, begun at `since`. `upTo` is
 * the day's number of new items after "Learn 10 more", and `retry` the record whose misses to play.
 */
export function toStudyRequest(params) {
  const { collectionId, length, reverse, byEar, chain, since, upTo, retry } = params;
  const mode = MODE_IDS.find((id) => id === params.mode);
  return {
    collectionId,
    mode,
    length: SESSION_LENGTHS.includes(Number(length)) ? Number(length) : SESSION_LENGTHS[0],
    reverse: isOn(reverse),
    byEar: isOn(byEar) && Boolean(MODES[mode ?? MODE_IDS[0]].byEar),
    ...(chain !== 'today' && toItemFilter(params)),
    chain: ['today', 'all'].find((name) => name === chain),
    since: wholeNumber(since),
    upTo: wholeNumber(upTo),
    retry: retry ? String(retry) : undefined,
  };
}

/** Leaves out what is off or not in use, to keep the address short. */
export const toStudyParams = (request) =>
  Object.fromEntries(Object.entries(request).filter(([, value]) => value));
