import { randomInt, randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { Refusal } from '../../src/rules/Refusal.js';
import { clearAttempts } from './throttle.js';
import { issueToken, revokeOtherTokens } from './tokens.js';
import { withUser } from './withUser.js';

// Without 0, 1, I, L and O, which are misread, and without vowels, which spell words.
const CODE_SYMBOLS = '23456789BCDFGHJKMNPQRSTVWXZ';

const newReferralCode = () =>
  Array.from({ length: 8 }, () => CODE_SYMBOLS[randomInt(CODE_SYMBOLS.length)]).join('');

export const findUser = (db, column, value) =>
  db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

export async function requireUser(db, userId) {
  const user = await findUser(db, 'id', userId);
  if (!user) throw new Refusal('unauthorized');
  return user;
}

export async function signUp(db, { email, password, displayName }, now) {
  const passwordHash = await hash(password);
  const row = { id: randomUUID(), email, passwordHash, displayName, ttsRate: 1, createdAt: now };
  return db.transaction().execute(async (trx) => {
    // Goes round again only if the referral code was taken.
    for (;;) {
      const user = await trx
        .insertInto('users')
        .values({ ...row, referralCode: newReferralCode() })
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();
      if (user) return { user, token: await issueToken(trx, user.id, now) };
      if (await findUser(trx, 'email', email)) throw new Refusal('emailTaken');
    }
  });
}

/** Runs `work` if the password is right and was not changed while it was being checked. */
async function withPassword(db, user, password, refusalCode, work) {
  // An unknown address takes as long to refuse as a wrong password.
  if (!user) await hash(password);
  if (!user || !(await verify(user.passwordHash, password))) throw new Refusal(refusalCode);
  return withUser(db, user.id, (trx, current) => {
    if (current.passwordHash !== user.passwordHash) throw new Refusal(refusalCode);
    return work(trx);
  });
}

/** Gives a new token. `user` is undefined for an unknown email. */
export const signIn = (db, user, password, now) =>
  withPassword(db, user, password, 'wrongCredentials', (trx) => issueToken(trx, user.id, now));

async function storePassword(trx, userId, { keptToken, ...password }) {
  await trx.updateTable('users').set(password).where('id', '=', userId).execute();
  await revokeOtherTokens(trx, userId, keptToken);
}

export async function changePassword(db, user, { currentPassword, newPassword, keptToken }, now) {
  const passwordHash = await hash(newPassword);
  await withPassword(db, user, currentPassword, 'wrongPassword', (trx) =>
    storePassword(trx, user.id, { passwordHash, passwordChangedAt: now, keptToken }),
  );
}

/** The operator's reset: signs out every device, and lifts a lock-out. False for no such user. */
export async function resetPassword(db, email, password, now = Date.now()) {
  const user = await findUser(db, 'email', email);
  if (!user) return false;
  const passwordHash = await hash(password);
  await withUser(db, user.id, (trx) =>
    storePassword(trx, user.id, { passwordHash, passwordChangedAt: now }),
  );
  await clearAttempts(db, 'password', email);
  return true;
}

export async function updateAccount(db, userId, changes) {
  if (Object.keys(changes).length === 0) return;
  await db.updateTable('users').set(changes).where('id', '=', userId).execute();
}
