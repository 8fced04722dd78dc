import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';

const STATEMENTS = [
  'CREATE TABLE secrets (device_proof_key TEXT NOT NULL)',

  'ALTER TABLE users ADD COLUMN password_changed_at BIGINT NOT NULL DEFAULT 0',

  // `hash` is that of the account's id, and `erasing_id` the id itself while any rows are left.
  `CREATE TABLE deleted_accounts (
    hash TEXT PRIMARY KEY,
    erasing_id TEXT UNIQUE REFERENCES users (id) ON DELETE SET NULL
  )`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  const deviceProofKey = randomBytes(32).toString('base64url');
  await db.insertInto('secrets').values({ deviceProofKey }).execute();
}
