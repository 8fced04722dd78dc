-- A device's database as release 1.1 stored it. It never changes.
-- The account is that of server/testing/release-1.1.sql, in the same epoch.
-- Pending: an edit (avere), a deletion (dare), a miss (perche), Food, and unsent-session.
-- Refused: fare. Undone answers: essere, pane. Deleted and synced: dire, old, course-birds.
-- Removed and added again: course-colours.

CREATE TABLE sync_positions (
  owner_id TEXT PRIMARY KEY,
  epoch TEXT,
  cursor INTEGER NOT NULL DEFAULT 0,
  clock_offset INTEGER NOT NULL DEFAULT 0
, latest INTEGER NOT NULL DEFAULT 0);
INSERT INTO sync_positions VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'e1c28ee7-735b', 26, 0, 26);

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
  resent_stamp INTEGER, course_digest TEXT,
  PRIMARY KEY (owner_id, id)
);
INSERT INTO collections VALUES ('guest', 'animals', 'Animals', 'On the farm', 'own', NULL, NULL, 0, 0, 1799362860000, 1799362860000, NULL, 'local', NULL, NULL, NULL);
INSERT INTO collections VALUES ('guest', 'course-colours', 'Colours', '', 'course', 'colours', 1, 0, 0, 1799362920000, 1799362920000, NULL, 'local', NULL, NULL, '34QMh2hQY51Q2E_7aRqSNE5XBWnFrtDTXEaHSPKji_0');
INSERT INTO collections VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'verbs', 'Verbs', 'Everyday ones', 'own', NULL, NULL, 0, 0, 1799362980000, 1799362980000, NULL, 'synced', NULL, NULL, NULL);
INSERT INTO collections VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'old', '', '', 'own', NULL, NULL, 0, 0, 1799363040000, 1799363280000, 1799363280000, 'synced', NULL, NULL, NULL);
INSERT INTO collections VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'course-birds', '', '', 'course', 'birds', NULL, 0, 0, 1799363100000, 1799363280000, 1799363280000, 'synced', NULL, NULL, '-lehA-4ZB5zNC8g5v8hoyDxAqBfr9QlAMizJyThqvBM');
INSERT INTO collections VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'course-colours', 'Colours', '', 'course', 'colours', 1, 0, 1, 1799363340000, 1799363340000, NULL, 'synced', NULL, NULL, '34QMh2hQY51Q2E_7aRqSNE5XBWnFrtDTXEaHSPKji_0');
INSERT INTO collections VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'course-numbers', 'Numbers', '', 'course', 'numbers', 1, 0, 0, 1799363220000, 1799363220000, NULL, 'synced', NULL, NULL, '1i52-cHRQmVCEKU4mMzr5b_kpKl-r6at2rAmtxKkWnE');
INSERT INTO collections VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'food', 'Food', '', 'own', NULL, NULL, 0, 0, 1799366400000, 1799366400000, NULL, 'pending', NULL, NULL, NULL);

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
INSERT INTO items VALUES ('guest', 'mucca', 'animals', 1, 'la mucca', 'the cow', '[]', 'it', 'en', '', '', 'none', NULL, 1799362860000, NULL, 'local', NULL, NULL, 'la mucca', 'the cow', 'la mucca
the cow', 1, 1799449260000);
INSERT INTO items VALUES ('guest', 'gallo', 'animals', 2, '', '', '[]', '', '', '', '', 'none', NULL, 1799362860001, 1799362860000, 'local', NULL, NULL, '', '', '', 0, NULL);
INSERT INTO items VALUES ('guest', 'course-colours~red', 'course-colours', 1, 'rosso', 'red', '[]', 'it', 'en', '', '', 'none', NULL, 0, NULL, 'synced', NULL, NULL, 'rosso', 'red', 'rosso
red', 0, NULL);
INSERT INTO items VALUES ('guest', 'course-colours~green', 'course-colours', 2, 'verde', 'green', '[]', 'it', 'en', '', '', 'none', NULL, 0, NULL, 'synced', NULL, NULL, 'verde', 'green', 'verde
green', 1, 1799449320000);
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'andare', 'verbs', 1, 'andare', 'to go', '["to come"]', 'it', 'en', 'andàre', '', 'none', NULL, 1799362980000, NULL, 'synced', NULL, NULL, 'andare', 'to go', 'andare
to go
andare', 3, 1799712000000);
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'perche', 'verbs', 2, 'perché', 'why', '[]', 'it', 'en', '', '', 'image', '00000000-0000-4000-8000-000000000001', 1799362980000, NULL, 'synced', NULL, NULL, 'perché', 'why', 'perche
why', 0, 1799366400000);
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'essere', 'verbs', 3, 'essere', 'to be', '[]', 'it', 'en', '', '', 'none', NULL, 1799362980000, NULL, 'synced', NULL, NULL, 'essere', 'to be', 'essere
to be', 0, NULL);
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'avere', 'verbs', 4, 'avere', 'to have', '[]', 'it', 'en', '', '', 'none', NULL, 1799366400000, NULL, 'pending', NULL, NULL, 'avere', 'to have', 'avere
to have', 0, NULL);
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'dire', 'verbs', 5, '', '', '[]', '', '', '', '', 'none', NULL, 1799363280000, 1799363280000, 'synced', NULL, NULL, '', '', '', 1, 1799449620000);
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'dare', 'verbs', 6, '', '', '[]', '', '', '', '', 'none', NULL, 1799366400000, 1799366400000, 'pending', NULL, NULL, '', '', '', 0, NULL);
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'course-numbers~one', 'course-numbers', 1, 'uno', 'one', '[]', 'it', 'en', '', '', 'none', NULL, 0, NULL, 'synced', NULL, NULL, 'uno', 'one', 'uno
one', 2, 1799536020000);
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'course-numbers~two', 'course-numbers', 2, 'due', 'two', '[]', 'it', 'en', '', '', 'none', NULL, 0, NULL, 'synced', NULL, NULL, 'due', 'two', 'due
two', 0, 1799363220000);
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'course-numbers~three', 'course-numbers', 3, 'tre', 'three', '[]', 'it', 'en', '', '', 'none', NULL, 0, NULL, 'synced', NULL, NULL, 'tre', 'three', 'tre
three', 0, NULL);
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'course-numbers~four', 'course-numbers', 4, 'quattro', 'four', '[]', 'it', 'en', '', '', 'none', NULL, 0, NULL, 'synced', NULL, NULL, 'quattro', 'four', 'quattro
four', 0, NULL);
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'course-colours~red', 'course-colours', 1, 'rosso', 'red', '[]', 'it', 'en', '', '', 'none', NULL, 0, NULL, 'synced', NULL, NULL, 'rosso', 'red', 'rosso
red', 1, 1799449740000);
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'course-colours~green', 'course-colours', 2, 'verde', 'green', '[]', 'it', 'en', '', '', 'none', NULL, 0, NULL, 'synced', NULL, NULL, 'verde', 'green', 'verde
green', 0, NULL);
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'fare', 'verbs', 7, 'fare', 'to do', '[]', 'it', 'en', '', '', 'none', NULL, 1799366400000, NULL, 'local', 'collectionFull', NULL, 'fare', 'to do', 'fare
to do', 0, NULL);
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'pane', 'food', 1, 'il pane', 'the bread', '[]', 'it', 'en', '', '', 'video', '00000000-0000-4000-8000-000000000002', 1799366400000, NULL, 'pending', NULL, NULL, 'il pane', 'the bread', 'il pane
the bread', 0, NULL);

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
INSERT INTO progress VALUES ('guest', 'mucca', 'animals', 1, 1, 0, 1799362860000, 1799449260000, 1799362860000, 'local', NULL, NULL);
INSERT INTO progress VALUES ('guest', 'course-colours~green', 'course-colours', 1, 1, 0, 1799362920000, 1799449320000, 1799362920000, 'local', NULL, NULL);
INSERT INTO progress VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'dire', 'verbs', 1, 1, 0, 1799363220000, 1799449620000, 1799363220000, 'synced', NULL, NULL);
INSERT INTO progress VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'course-numbers~one', 'course-numbers', 2, 2, 0, 1799363220000, 1799536020000, 1799363220001, 'synced', NULL, NULL);
INSERT INTO progress VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'course-numbers~two', 'course-numbers', 0, 0, 1, 1799363220000, 1799363220000, 1799363220000, 'synced', NULL, NULL);
INSERT INTO progress VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'essere', 'verbs', 0, 0, 0, NULL, NULL, 1799363220001, 'synced', NULL, NULL);
INSERT INTO progress VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'course-colours~red', 'course-colours', 1, 1, 0, 1799363340000, 1799449740000, 1799363340000, 'synced', NULL, NULL);
INSERT INTO progress VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'andare', 'verbs', 3, 3, 0, 1799366400000, 1799712000000, 1799366400002, 'synced', NULL, NULL);
INSERT INTO progress VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'perche', 'verbs', 0, 0, 1, 1799366400000, 1799366400000, 1799366400000, 'pending', NULL, NULL);
INSERT INTO progress VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'pane', 'food', 0, 0, 0, NULL, NULL, 1799366400001, 'pending', NULL, NULL);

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
INSERT INTO sessions VALUES ('guest', 'guest-session', 'animals', NULL, 'flashcards', 1799362830000, 1799362860000, 100, 1, 1, 0, 0, '{"missed":[],"movedUp":1,"reset":0,"request":{"collectionId":"animals","mode":"flashcards","length":10,"dueOnly":false,"reverse":false,"byEar":false},"masteryBefore":0,"masteryAfter":10}');
INSERT INTO sessions VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'sent-session', 'course-numbers', 'numbers', 'multiple', 1799363190000, 1799363220000, 800, 8, 10, 1, 1, '{"missed":["course-numbers~two"],"movedUp":8,"reset":2,"request":{"collectionId":"course-numbers","mode":"multiple","length":10,"dueOnly":false,"reverse":false,"byEar":false},"masteryBefore":0,"masteryAfter":10}');
INSERT INTO sessions VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'unsent-session', 'course-numbers', 'numbers', 'multiple', 1799366370000, 1799366400000, 900, 9, 10, 1, 0, '{"missed":["course-numbers~two"],"movedUp":9,"reset":1,"request":{"collectionId":"course-numbers","mode":"multiple","length":10,"dueOnly":false,"reverse":false,"byEar":false},"masteryBefore":0,"masteryAfter":10}');

CREATE TABLE media_files (
  owner_id TEXT NOT NULL,
  id TEXT NOT NULL,
  name TEXT NOT NULL,
  bytes INTEGER NOT NULL,
  PRIMARY KEY (owner_id, id)
);
INSERT INTO media_files VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', '00000000-0000-4000-8000-000000000001', 'picture.gif', 29);
INSERT INTO media_files VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', '00000000-0000-4000-8000-000000000002', 'clip.mp4', 5000);

CREATE TABLE accounts (owner_id TEXT PRIMARY KEY, email TEXT NOT NULL);
INSERT INTO accounts VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'ada@example.com');

CREATE INDEX items_in_order
  ON items (owner_id, collection_id, deleted_at, position, prompt_key, answer_key);
CREATE INDEX items_by_box ON items (owner_id, collection_id, deleted_at, box, due_at);
CREATE INDEX items_pending ON items (owner_id) WHERE sync_state = 'pending';
CREATE INDEX items_refused ON items (owner_id) WHERE refusal IS NOT NULL;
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
CREATE INDEX sessions_to_submit ON sessions (owner_id) WHERE ranked AND NOT submitted;
CREATE INDEX items_by_media ON items (owner_id, media_id, sync_state, updated_at)
  WHERE media_id IS NOT NULL;
PRAGMA user_version = 4;
