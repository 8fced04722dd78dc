import { Refusal } from '../../src/rules/Refusal.js';
import { findTokenOwner } from '../accounts/tokens.js';

/**
 * Sets `request.userId` and `request.token` before the body is read. A route needs a token unless
 * its `config.auth` is `'optional'` (guests get a null `userId`) or `'none'`.
 */
export async function authenticate(request) {
  const { auth = 'required' } = request.routeOptions.config;
  if (auth === 'none') return;
  request.token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? null;
  request.userId = request.token && (await findTokenOwner(request.server.db, request.token));
  if (!request.userId && auth === 'required') throw new Refusal('unauthorized');
}
