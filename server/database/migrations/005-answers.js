import { sql } from 'kysely';

const USER = 'user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE';

const STATEMENTS = [
  // Answers have a counter of their own, so that a new device can fetch everything else first.
  // `counts` holds, as JSON, how many rows of each kind are stored and how many of those are live.
  'ALTER TABLE sync_counters ADD COLUMN answer_counter BIGINT NOT NULL DEFAULT 0',
  'ALTER TABLE sync_counters ADD COLUMN mark TEXT',
  "ALTER TABLE sync_counters ADD COLUMN counts TEXT NOT NULL DEFAULT '{}'",

  `CREATE TABLE sync_marks (
    ${USER}, slot INTEGER NOT NULL, mark TEXT NOT NULL, PRIMARY KEY (user_id, slot)
  )`,

  `CREATE TABLE item_counts (
    ${USER}, id TEXT NOT NULL, count INTEGER NOT NULL, PRIMARY KEY (user_id, id)
  )`,
  `INSERT INTO item_counts SELECT user_id, collection_id, count(*) FROM items
    WHERE deleted_at IS NULL GROUP BY user_id, collection_id`,

  `CREATE TABLE preferences (
    ${USER}, id TEXT NOT NULL, seq BIGINT NOT NULL, data TEXT NOT NULL, PRIMARY KEY (user_id, id)
  )`,

  'ALTER TABLE progress ADD COLUMN generation INTEGER NOT NULL DEFAULT 0',

  `CREATE TABLE answers (
    ${USER},
    id TEXT NOT NULL,
    seq BIGINT NOT NULL,
    collection_id TEXT NOT NULL,
    generation INTEGER NOT NULL,
    item_id TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
  )`,
  'CREATE INDEX answers_by_seq ON answers (user_id, seq)',
  'CREATE INDEX answers_by_item ON answers (user_id, collection_id, item_id)',
];

const stamped = (stamp, names) => Object.fromEntries(names.split(' ').map((name) => [name, stamp]));

// Release 1.1 stamped whole rows, so each of a row's fields takes that stamp.
const CONVERSIONS = {
  collections([id, updatedAt, deletedAt, createdAt, generation, title, description, premium]) {
    const stamps = deletedAt === null ? stamped(updatedAt, 'title description') : {};
    const historyFrom = generation > 0 ? Math.max(0, createdAt - 1) : 0;
    const kept = [deletedAt, createdAt, generation, historyFrom, premium, false];
    const joinedAt = deletedAt === null ? createdAt : 0;
    const choices = ['flashcards', false, false, null, true];
    return { data: [id, updatedAt, stamps, ...kept, title, description, joinedAt, ...choices] };
  },

  items([id, updatedAt, deletedAt, ...content]) {
    const fields = 'prompt answer promptLang answerLang promptSayAs answerSayAs mediaId';
    const stamps = stamped(updatedAt, deletedAt === null ? `deletedAt ${fields}` : 'deletedAt');
    return { data: [id, updatedAt, stamps, deletedAt, ...content, 'prompt', '', [], null] };
  },

  progress([id, updatedAt, collectionId, generation, ...values]) {
    const [box, correctCount, wrongCount, lastSeenAt, dueAt] = values;
    const unknown = { restUntil: null, firstSeenAt: null };
    const progress = { box, correctCount, wrongCount, lastSeenAt, dueAt, ...unknown };
    const start = lastSeenAt === null ? null : progress;
    const summary = { progress, answerCount: 0, lastStamp: updatedAt };
    const stamps = { start: updatedAt };
    return {
      generation,
      data: [id, updatedAt, stamps, collectionId, generation, start, false, summary],
    };
  },
};

async function convertRows(db, userId, kind) {
  const count = { stored: 0, live: 0 };
  const page = db
    .selectFrom(kind)
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('seq')
    .limit(1000);
  let records = await page.execute();
  while (records.length > 0) {
    const converted = records.map((record) => {
      const { data, ...columns } = CONVERSIONS[kind](JSON.parse(record.data));
      return { ...record, ...columns, data: JSON.stringify(data) };
    });
    const columns = kind === 'progress' ? ['data', 'generation'] : ['data'];
    const changes = Object.fromEntries(columns.map((name) => [name, sql.ref(`excluded.${name}`)]));
    await db
      .insertInto(kind)
      .values(converted)
      .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(changes))
      .execute();
    count.stored += records.length;
    count.live += records.filter(({ deletedAt = null }) => deletedAt === null).length;
    records = await page.where('seq', '>', records.at(-1).seq).execute();
  }
  return count;
}

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  for (const { userId } of await db.selectFrom('syncCounters').select('userId').execute()) {
    const counts = {};
    for (const kind of Object.keys(CONVERSIONS)) counts[kind] = await convertRows(db, userId, kind);
    await db
      .updateTable('syncCounters')
      .set({ counts: JSON.stringify(counts) })
      .where('userId', '=', userId)
      .execute();
  }
}
