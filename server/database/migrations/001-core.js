import { sql } from 'kysely';
import { newEpoch } from '../epoch.js';

// In the SQL that both engines accept: times are BIGINT milliseconds, and flags are 0 or 1.
const STATEMENTS = [
  `CREATE TABLE history (epoch TEXT NOT NULL)`,

  `CREATE TABLE users (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL UNIQUE,
    password_hash TEXT NOT NULL,
    display_name TEXT NOT NULL,
    tts_rate DOUBLE PRECISION NOT NULL,
    referral_code TEXT NOT NULL UNIQUE,
    referral_redeemed TEXT,
    created_at BIGINT NOT NULL
  )`,

  `CREATE TABLE tokens (
    hash TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    created_at BIGINT NOT NULL
  )`,
  `CREATE INDEX tokens_by_user ON tokens (user_id)`,

  `CREATE TABLE attempts (
    bucket TEXT PRIMARY KEY,
    used INTEGER NOT NULL,
    resets_at BIGINT NOT NULL
  )`,
  `CREATE INDEX attempts_by_reset ON attempts (resets_at)`,

  `CREATE TABLE entitlements (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    product_id TEXT NOT NULL,
    tier TEXT NOT NULL,
    source TEXT NOT NULL,
    is_trial INTEGER NOT NULL,
    expires_at BIGINT NOT NULL,
    PRIMARY KEY (user_id, id)
  )`,

  // A course is always read whole, so its items are one JSON text, in the last column.
  `CREATE TABLE courses (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    subject TEXT NOT NULL,
    description TEXT NOT NULL,
    premium INTEGER NOT NULL,
    published INTEGER NOT NULL,
    bundled INTEGER NOT NULL,
    version INTEGER NOT NULL,
    item_count INTEGER NOT NULL,
    digest TEXT NOT NULL,
    preview TEXT NOT NULL,
    items TEXT NOT NULL
  )`,

  // beaten_at is the end of the player's latest better session on that board, or 0.
  `CREATE TABLE sessions (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    course_id TEXT NOT NULL REFERENCES courses (id),
    mode TEXT NOT NULL,
    started_at BIGINT NOT NULL,
    ended_at BIGINT NOT NULL,
    score INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    total INTEGER NOT NULL,
    beaten_at BIGINT NOT NULL,
    PRIMARY KEY (user_id, id)
  )`,
  `CREATE INDEX sessions_by_player ON sessions (user_id, course_id, mode, beaten_at, ended_at)
    WHERE beaten_at < ended_at`,
  `CREATE INDEX sessions_by_rank ON sessions (course_id, mode, score DESC, ended_at, user_id, beaten_at)
    WHERE beaten_at < ended_at`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  await db.insertInto('history').values({ epoch: newEpoch() }).execute();
}
