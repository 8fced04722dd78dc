import { sql } from 'kysely';
import { packRow, START_POSITION } from '../../src/rules/sync/syncRows.js';
import { SYNC_PROTOCOL } from '../../src/rules/sync/tables.js';

export const FREE_COURSE = 'italian-beginners';
export const PREMIUM_COURSE = 'world-capitals';

export const PICTURE_ID = '00000000-0000-4000-8000-000000000001';
export const PICTURE = Buffer.from('GIF89a, and a private picture');

export const sessionOf = (id, correct, endedAt, changes) => ({
  ...{ id, courseId: FREE_COURSE, mode: 'multiple', startedAt: 1, endedAt },
  ...{ score: correct * 100, correct, total: 20, ...changes },
});

export const collectionRow = (id, changes) =>
  packRow('collections', {
    ...{ id, updatedAt: 1, deletedAt: null, createdAt: 1, generation: 0, premium: false },
    ...{ title: 'Verbs', description: '', ...changes },
  });

/** A sync request, from a new device unless `position` says otherwise. */
export const syncBody = (rows, position) => ({
  protocol: SYNC_PROTOCOL,
  ...START_POSITION,
  ...position,
  rows,
});

export const push = (user, rows) => user.call('POST', '/api/sync', syncBody(rows));

/** Gives an account a goal, a collection, an item with a picture, an answer, a purchase and a score. */
export async function fillAccount(server, user, prompt = 'andare') {
  const shared = { updatedAt: 1, collectionId: 'verbs' };
  const item = packRow('items', {
    ...{ ...shared, id: 'item', position: 0, prompt, answer: 'to go' },
    ...{ promptLang: 'it', answerLang: 'en', mediaType: 'image', mediaId: PICTURE_ID },
  });
  const answer = packRow('answers', {
    ...{ ...shared, id: 'answer', itemId: 'item', generation: 0 },
    ...{ answeredAt: 1, mode: 'multiple', outcome: 'right' },
  });
  const replies = [
    await push(user, {
      preferences: [packRow('preferences', { updatedAt: 1 })],
      collections: [collectionRow('verbs')],
      items: [item],
      answers: [answer],
    }),
    await user.call('POST', '/api/purchases', { id: 'purchase', productId: 'study.monthly' }),
    await user.call('POST', '/api/sessions', sessionOf('session', 12, server.app.now())),
    await server.request('PUT', `/api/media/files/${PICTURE_ID}`, {
      token: user.token,
      raw: PICTURE,
      headers: { 'content-type': 'image/gif' },
    }),
  ];
  const failed = replies.find(({ status, body }) => status >= 300 || body.refused);
  if (failed) throw new Error(JSON.stringify(failed.body));
}

/** Every row of every table that mentions `text`, as sorted lines. */
export async function rowsMentioning(db, text) {
  const lines = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`SELECT * FROM ${sql.table(name)}`.execute(db);
    lines.push(...rows.map((row) => `${name} ${JSON.stringify(row)}`));
  }
  return lines.filter((line) => line.includes(text)).sort();
}

/** Adds accounts without the cost of hashing passwords. Gives their ids, which are their names too. */
export async function addPlayers(db, count) {
  const ids = Array.from({ length: count }, (_, index) => `player${index}`);
  for (let start = 0; start < count; start += 1000) {
    const rows = ids.slice(start, start + 1000).map((id) => ({
      ...{ id, email: `${id}@example.com`, displayName: id, referralCode: id },
      ...{ passwordHash: '', ttsRate: 1, createdAt: 1 },
    }));
    await db.insertInto('users').values(rows).execute();
  }
  return ids;
}
