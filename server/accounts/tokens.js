import { randomBytes } from 'node:crypto';
import { prepared } from '../database/prepared.js';
import { hashOf } from '../hashOf.js';

// A token is 256 random bits, so a fast hash is enough to make a stolen table useless.

export const MOST_TOKENS = 100;

/** Past the limit, the devices that signed in longest ago are signed out. */
async function makeRoom(db, userId) {
  const newest = db
    .selectFrom('tokens')
    .select('hash')
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(MOST_TOKENS - 1);
  await db
    .deleteFrom('tokens')
    .where('userId', '=', userId)
    .where('hash', 'not in', newest)
    .execute();
}

export async function issueToken(db, userId, now) {
  await makeRoom(db, userId);
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('tokens')
    .values({ hash: hashOf(token), userId, createdAt: now })
    .execute();
  return token;
}

const findToken = prepared((db, { hash }) =>
  db.selectFrom('tokens').select('userId').where('hash', '=', hash),
);

export async function findTokenOwner(db, token) {
  const [found] = await findToken.run(db, { hash: hashOf(token) });
  return found?.userId ?? null;
}

export const revokeToken = (db, token) =>
  db.deleteFrom('tokens').where('hash', '=', hashOf(token)).execute();

export const revokeOtherTokens = (db, userId, keptToken = '') =>
  db
    .deleteFrom('tokens')
    .where('userId', '=', userId)
    .where('hash', '!=', hashOf(keptToken))
    .execute();
