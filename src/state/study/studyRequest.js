import { MODE_IDS, MODES, SESSION_LENGTHS } from '../../rules/study/modes.js';

// An address carries text, and anyone can type one.
export const isOn = (value) => value === true || value === 'true';

/** The session that a route's params ask for. */
export function toStudyRequest({ collectionId, mode, length, dueOnly, reverse, byEar }) {
  const knownMode = MODE_IDS.includes(mode) ? mode : MODE_IDS[0];
  return {
    collectionId,
    mode: knownMode,
    length: SESSION_LENGTHS.includes(Number(length)) ? Number(length) : SESSION_LENGTHS[0],
    dueOnly: isOn(dueOnly),
    reverse: isOn(reverse),
    byEar: isOn(byEar) && Boolean(MODES[knownMode].byEar),
  };
}

/** Leaves out the switches that are off, to keep the address short. */
export const toStudyParams = (request) =>
  Object.fromEntries(Object.entries(request).filter(([, value]) => value !== false));
