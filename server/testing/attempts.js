import { PASSWORD } from './harness.js';

/** `from` is the address that a proxy on this machine would report. */
export const signIn = (server, email, password = PASSWORD, { from, deviceProof } = {}) =>
  server.request('POST', '/api/auth/sign-in', {
    body: { email, password, deviceProof },
    headers: from && { 'x-forwarded-for': from },
  });

export const times = (count, attempt) =>
  Promise.all(Array.from({ length: count }, (_, index) => attempt(index)));

/** How many replies had each code. */
export function tally(replies) {
  const counts = {};
  for (const { body } of replies) counts[body.code ?? 'ok'] = (counts[body.code ?? 'ok'] ?? 0) + 1;
  return counts;
}
