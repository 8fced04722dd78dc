import { sql } from 'kysely';

const INDEXES = {
  collections_by_seq: ['collections', 'seq'],
  items_by_seq: ['items', 'seq'],
  progress_by_seq: ['progress', 'seq'],
  answers_by_seq: ['answers', 'seq'],
  items_by_collection: ['items', 'collection_id'],
  progress_by_collection: ['progress', 'collection_id'],
  answers_by_item: ['answers', 'collection_id', 'item_id'],
};

// While PostgreSQL believes that an account has few rows, any index that starts with user_id looks
// as good as the primary key for finding an id. A condition that always holds keeps each of these
// to the queries that name its second column.
export async function up(db) {
  for (const [name, [table, ...columns]] of Object.entries(INDEXES)) {
    await sql.raw(`DROP INDEX ${name}`).execute(db);
    const definition = `${table} (user_id, ${columns}) WHERE ${columns[0]} IS NOT NULL`;
    await sql.raw(`CREATE INDEX ${name} ON ${definition}`).execute(db);
  }
}
