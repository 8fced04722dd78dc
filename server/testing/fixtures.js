import { sql } from 'kysely';
import { packRow } from '../../src/rules/sync/syncRows.js';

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

export const push = (user, rows) =>
  user.call('POST', '/api/sync', { epoch: null, cursor: 0, ...rows });

/** Gives an account a collection, an item with a picture, progress, a purchase and a score. */
export async function fillAccount(server, user, prompt = 'andare') {
  const shared = { id: 'item', updatedAt: 1, collectionId: 'verbs' };
  const item = packRow('items', {
    ...{ ...shared, deletedAt: null, position: 0, prompt, answer: 'to go', distractors: [] },
    ...{ promptLang: 'it', answerLang: 'en', promptSayAs: '', answerSayAs: '' },
    ...{ mediaType: 'image', mediaId: PICTURE_ID },
  });
  const progress = packRow('progress', {
    ...{
      ...shared,
      generation: 0,
      box: 3,
      correctCount: 3,
      wrongCount: 0,
      lastSeenAt: 1,
      dueAt: 2,
    },
  });
  const replies = [
    await push(user, {
      collections: [collectionRow('verbs')],
      items: [item],
      progress: [progress],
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
