import { sql } from 'kysely';

// The bytes are in the account's media folder, under the same id.
export async function up(db) {
  await sql`CREATE TABLE media_files (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    bytes BIGINT NOT NULL,
    PRIMARY KEY (user_id, id)
  )`.execute(db);
}
