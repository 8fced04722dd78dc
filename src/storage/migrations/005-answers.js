export default `
ALTER TABLE sync_positions ADD COLUMN answer_cursor INTEGER NOT NULL DEFAULT 0;
ALTER TABLE sync_positions ADD COLUMN mark TEXT;
ALTER TABLE sync_positions ADD COLUMN synced_at INTEGER;

DROP TRIGGER progress_inserted;
DROP TRIGGER progress_updated;
DROP TRIGGER progress_deleted;
DROP INDEX items_by_box;

-- In every synced table, is_unsent marks a row that was made or saved here and that the server has
-- yet to take. A row that is only being sent again, or was changed with many others, is not marked.
CREATE TABLE preferences (
  owner_id TEXT NOT NULL,
  id TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  stamps TEXT NOT NULL,
  daily_goal INTEGER NOT NULL,
  sync_state TEXT NOT NULL,
  refusal TEXT,
  is_unsent INTEGER,
  PRIMARY KEY (owner_id, id)
);

ALTER TABLE collections RENAME COLUMN resent_stamp TO is_unsent;
ALTER TABLE collections ADD COLUMN stamps TEXT NOT NULL DEFAULT '{}';
ALTER TABLE collections ADD COLUMN history_from INTEGER NOT NULL DEFAULT 0;
ALTER TABLE collections ADD COLUMN is_recovered INTEGER NOT NULL DEFAULT 0;
ALTER TABLE collections ADD COLUMN joined_at INTEGER NOT NULL DEFAULT 0;
ALTER TABLE collections ADD COLUMN mode TEXT NOT NULL DEFAULT 'flashcards';
ALTER TABLE collections ADD COLUMN reverse INTEGER NOT NULL DEFAULT 0;
ALTER TABLE collections ADD COLUMN by_ear INTEGER NOT NULL DEFAULT 0;
ALTER TABLE collections ADD COLUMN auto_read TEXT;
ALTER TABLE collections ADD COLUMN in_today INTEGER NOT NULL DEFAULT 1;
UPDATE collections SET
  is_unsent = sync_state != 'synced' AND is_unsent IS NOT updated_at,
  stamps = iif(deleted_at IS NULL,
    json_object('title', updated_at, 'description', updated_at), '{}'),
  history_from = iif(generation > 0, max(0, created_at - 1), 0),
  joined_at = iif(deleted_at IS NULL, created_at, 0);

ALTER TABLE items RENAME COLUMN resent_stamp TO is_unsent;
ALTER TABLE items ADD COLUMN stamps TEXT NOT NULL DEFAULT '{}';
ALTER TABLE items ADD COLUMN media_side TEXT NOT NULL DEFAULT 'prompt';
ALTER TABLE items ADD COLUMN note TEXT NOT NULL DEFAULT '';
ALTER TABLE items ADD COLUMN tags TEXT NOT NULL DEFAULT '[]';
ALTER TABLE items ADD COLUMN source_id TEXT;
ALTER TABLE items ADD COLUMN set_aside INTEGER NOT NULL DEFAULT 0;
UPDATE items SET
  is_unsent = sync_state != 'synced' AND is_unsent IS NOT updated_at,
  stamps = iif(deleted_at IS NULL,
    json_object('deletedAt', updated_at, 'prompt', updated_at, 'answer', updated_at,
      'promptLang', updated_at, 'answerLang', updated_at, 'promptSayAs', updated_at,
      'answerSayAs', updated_at, 'mediaId', updated_at),
    json_object('deletedAt', updated_at))
WHERE collection_id NOT GLOB 'course-*';
UPDATE items SET
  prompt_key = replace(replace(replace(prompt_key, '‘', ''''), '’', ''''), 'ʼ', ''''),
  answer_key = replace(replace(replace(answer_key, '‘', ''''), '’', ''''), 'ʼ', '''')
WHERE prompt_key || answer_key GLOB '*[‘’ʼ]*';

-- The columns from box to first_seen_at follow from start and the answers. They are never pushed.
ALTER TABLE progress RENAME TO released_progress;
CREATE TABLE progress (
  owner_id TEXT NOT NULL,
  id TEXT NOT NULL,
  collection_id TEXT NOT NULL,
  box INTEGER NOT NULL,
  correct_count INTEGER NOT NULL,
  wrong_count INTEGER NOT NULL,
  last_seen_at INTEGER,
  due_at INTEGER,
  rest_until INTEGER,
  first_seen_at INTEGER,
  updated_at INTEGER NOT NULL,
  stamps TEXT NOT NULL,
  start TEXT,
  set_aside INTEGER NOT NULL DEFAULT 0,
  summary TEXT,
  sync_state TEXT NOT NULL,
  refusal TEXT,
  is_unsent INTEGER,
  PRIMARY KEY (owner_id, id)
);
-- Progress that has yet to meet another device's ranks by its last answer. Its stamp may be that of
-- a later Undo, or 1 if it was a guest's.
UPDATE released_progress SET updated_at = coalesce(last_seen_at, 1) WHERE sync_state != 'synced';
INSERT INTO progress (owner_id, id, collection_id, box, correct_count, wrong_count, last_seen_at,
  due_at, updated_at, sync_state, refusal, stamps, start)
SELECT owner_id, item_id, collection_id, box, correct_count, wrong_count, last_seen_at,
  due_at, updated_at, sync_state, refusal, json_object('start', updated_at),
  iif(last_seen_at IS NULL, NULL, json_object('box', box, 'correctCount', correct_count,
    'wrongCount', wrong_count, 'lastSeenAt', last_seen_at, 'dueAt', due_at,
    'restUntil', NULL, 'firstSeenAt', NULL))
FROM released_progress;
DROP TABLE released_progress;
CREATE INDEX progress_by_collection ON progress (owner_id, collection_id, last_seen_at);
CREATE INDEX progress_by_first_answer ON progress (owner_id, collection_id, first_seen_at)
  WHERE first_seen_at IS NOT NULL;
CREATE INDEX progress_by_misses ON progress (owner_id, wrong_count) WHERE wrong_count > 0;
CREATE INDEX progress_pending ON progress (owner_id) WHERE sync_state = 'pending';
CREATE INDEX progress_refused ON progress (owner_id) WHERE refusal IS NOT NULL;

-- An item's due_at includes its rest. Its weight in a draw goes by box_due_at, which does not.
ALTER TABLE items ADD COLUMN box_due_at INTEGER;
UPDATE items SET box_due_at = due_at WHERE due_at IS NOT NULL;
CREATE INDEX items_by_box
  ON items (owner_id, collection_id, deleted_at, set_aside, box, due_at, position, box_due_at);
CREATE TRIGGER progress_inserted AFTER INSERT ON progress BEGIN
  UPDATE items SET box = new.box, set_aside = new.set_aside, box_due_at = new.due_at,
    due_at = max(new.due_at, coalesce(new.rest_until, 0))
  WHERE owner_id = new.owner_id AND id = new.id;
END;
CREATE TRIGGER progress_updated AFTER UPDATE OF box, set_aside ON progress BEGIN
  UPDATE items SET box = new.box, set_aside = new.set_aside, box_due_at = new.due_at,
    due_at = max(new.due_at, coalesce(new.rest_until, 0))
  WHERE owner_id = new.owner_id AND id = new.id;
END;
CREATE TRIGGER progress_deleted AFTER DELETE ON progress BEGIN
  UPDATE items SET box = 0, set_aside = 0, box_due_at = NULL, due_at = NULL
  WHERE owner_id = old.owner_id AND id = old.id;
END;

CREATE TABLE answers (
  owner_id TEXT NOT NULL,
  id TEXT NOT NULL,
  collection_id TEXT NOT NULL,
  item_id TEXT NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER,
  answered_at INTEGER,
  mode TEXT,
  outcome TEXT,
  due_before INTEGER,
  sync_state TEXT NOT NULL,
  refusal TEXT,
  is_unsent INTEGER,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX answers_by_item ON answers (owner_id, item_id, updated_at);
CREATE INDEX answers_by_time ON answers (owner_id, answered_at, outcome);
CREATE INDEX answers_pending ON answers (owner_id, item_id) WHERE sync_state = 'pending';
CREATE INDEX answers_refused ON answers (owner_id) WHERE refusal IS NOT NULL;

-- Courses are fetched again, for the notes and tags that there was no place for.
UPDATE collections SET course_digest = NULL
`;
