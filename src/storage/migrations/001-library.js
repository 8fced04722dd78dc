export default `
CREATE TABLE sync_positions (
  owner_id TEXT PRIMARY KEY,
  epoch TEXT,
  cursor INTEGER NOT NULL DEFAULT 0,
  clock_offset INTEGER NOT NULL DEFAULT 0
);

-- In the three synced tables, refusal is why the server last turned the row down, and resent_stamp
-- equals updated_at while a row is pending only because the server was restored from a backup.
-- A course's generation rises each time that it is added again after a removal.
CREATE TABLE collections (
  owner_id TEXT NOT NULL,
  id TEXT NOT NULL,
  title TEXT NOT NULL,
  description TEXT NOT NULL,
  source TEXT NOT NULL,
  course_id TEXT,
  course_version INTEGER,
  premium INTEGER NOT NULL DEFAULT 0,
  generation INTEGER NOT NULL DEFAULT 0,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER,
  sync_state TEXT NOT NULL,
  refusal TEXT,
  resent_stamp INTEGER,
  PRIMARY KEY (owner_id, id)
);

-- The keys and search_text derive from the texts. The triggers below copy box and due_at from
-- progress, so that a collection's figures and its draw each read one index and no rows.
CREATE TABLE items (
  owner_id TEXT NOT NULL,
  id TEXT NOT NULL,
  collection_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  prompt TEXT NOT NULL,
  answer TEXT NOT NULL,
  distractors TEXT NOT NULL,
  prompt_lang TEXT NOT NULL,
  answer_lang TEXT NOT NULL,
  prompt_say_as TEXT NOT NULL,
  answer_say_as TEXT NOT NULL,
  media_type TEXT NOT NULL,
  media_id TEXT,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER,
  sync_state TEXT NOT NULL,
  refusal TEXT,
  resent_stamp INTEGER,
  prompt_key TEXT NOT NULL,
  answer_key TEXT NOT NULL,
  search_text TEXT NOT NULL,
  box INTEGER NOT NULL,
  due_at INTEGER,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX items_in_order
  ON items (owner_id, collection_id, deleted_at, position, prompt_key, answer_key);
CREATE INDEX items_by_box ON items (owner_id, collection_id, deleted_at, box, due_at);
CREATE INDEX items_pending ON items (owner_id) WHERE sync_state = 'pending';
CREATE INDEX items_refused ON items (owner_id) WHERE refusal IS NOT NULL;

CREATE TABLE progress (
  owner_id TEXT NOT NULL,
  item_id TEXT NOT NULL,
  collection_id TEXT NOT NULL,
  box INTEGER NOT NULL,
  correct_count INTEGER NOT NULL,
  wrong_count INTEGER NOT NULL,
  last_seen_at INTEGER,
  due_at INTEGER,
  updated_at INTEGER NOT NULL,
  sync_state TEXT NOT NULL,
  refusal TEXT,
  resent_stamp INTEGER,
  PRIMARY KEY (owner_id, item_id)
);
CREATE INDEX progress_by_collection ON progress (owner_id, collection_id, last_seen_at);
CREATE INDEX progress_pending ON progress (owner_id) WHERE sync_state = 'pending';
CREATE INDEX progress_refused ON progress (owner_id) WHERE refusal IS NOT NULL;

CREATE TRIGGER progress_inserted AFTER INSERT ON progress BEGIN
  UPDATE items SET box = new.box, due_at = new.due_at
  WHERE owner_id = new.owner_id AND id = new.item_id;
END;
CREATE TRIGGER progress_updated AFTER UPDATE OF box, due_at ON progress BEGIN
  UPDATE items SET box = new.box, due_at = new.due_at
  WHERE owner_id = new.owner_id AND id = new.item_id;
END;
CREATE TRIGGER progress_deleted AFTER DELETE ON progress BEGIN
  UPDATE items SET box = 0, due_at = NULL WHERE owner_id = old.owner_id AND id = old.item_id;
END;

CREATE TABLE sessions (
  owner_id TEXT NOT NULL,
  id TEXT NOT NULL,
  collection_id TEXT NOT NULL,
  course_id TEXT,
  mode TEXT NOT NULL,
  started_at INTEGER NOT NULL,
  ended_at INTEGER NOT NULL,
  score INTEGER NOT NULL,
  correct INTEGER NOT NULL,
  total INTEGER NOT NULL,
  ranked INTEGER NOT NULL,
  submitted INTEGER NOT NULL DEFAULT 0,
  report TEXT NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX sessions_to_submit ON sessions (owner_id) WHERE ranked AND NOT submitted
`;
