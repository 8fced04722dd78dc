import { sql } from 'kysely';

const USER = 'user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE';

// `data` is the row as it travels, so a pull parses nothing. The columns before it repeat the
// fields that queries need, and `seq` is the user's counter as of the row's last change.
const rowTable = (name, columns) => [
  `CREATE TABLE ${name} (
    ${USER},
    id TEXT NOT NULL,
    seq BIGINT NOT NULL,
    ${columns},
    data TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
  )`,
  `CREATE INDEX ${name}_by_seq ON ${name} (user_id, seq)`,
];

const STATEMENTS = [
  `CREATE TABLE sync_counters (${USER} PRIMARY KEY, counter BIGINT NOT NULL)`,

  ...rowTable('collections', 'course_id TEXT, deleted_at BIGINT'),

  ...rowTable('items', 'collection_id TEXT NOT NULL, media_id TEXT, deleted_at BIGINT'),
  `CREATE INDEX items_by_collection ON items (user_id, collection_id, deleted_at)`,
  `CREATE INDEX items_by_media ON items (user_id, media_id) WHERE media_id IS NOT NULL`,

  ...rowTable('progress', 'collection_id TEXT NOT NULL'),
  `CREATE INDEX progress_by_collection ON progress (user_id, collection_id)`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
