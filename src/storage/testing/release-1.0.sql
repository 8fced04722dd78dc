-- A device's database as release 1.0 stored it. It never changes.
CREATE TABLE sync_positions (
  owner_id TEXT PRIMARY KEY,
  epoch TEXT,
  cursor INTEGER NOT NULL DEFAULT 0,
  clock_offset INTEGER NOT NULL DEFAULT 0
);
INSERT INTO sync_positions VALUES ('ada', 'first', 7, 250);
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
INSERT INTO collections VALUES ('guest', '01a2ea1e-6814-77f0-9b62-c650b009b9e6', 'Animals', 'On the farm', 'own', NULL, NULL, 0, 0, 1798761600000, 1798761600000, NULL, 'local', NULL, NULL);
INSERT INTO collections VALUES ('ada', '01a2ea1e-6817-7563-9871-011df37c4c6a', 'Verbs', '', 'own', NULL, NULL, 0, 0, 1798761600000, 1798761600000, NULL, 'pending', NULL, NULL);
INSERT INTO collections VALUES ('ada', 'course-italian-numbers', 'Italian numbers', 'The numbers from one to twelve.', 'course', 'italian-numbers', 1, 0, 0, 1798761600000, 1798761600000, NULL, 'pending', NULL, NULL);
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
INSERT INTO items VALUES ('guest', '01a2ea1e-6815-7555-8cec-d8751d94041d', '01a2ea1e-6814-77f0-9b62-c650b009b9e6', 1, 'la mucca', 'the cow', '[]', 'it', 'en', '', '', 'none', NULL, 1798761600000, NULL, 'local', NULL, NULL, 'la mucca', 'the cow', 'la mucca
the cow', 0, NULL);
INSERT INTO items VALUES ('ada', '01a2ea1e-6817-7563-9871-04a2edbd0fad', '01a2ea1e-6817-7563-9871-011df37c4c6a', 1, 'andare', 'to go', '["to come"]', 'it', 'en', 'andàre', '', 'none', NULL, 1798761600000, NULL, 'pending', NULL, NULL, 'andare', 'to go', 'andare
to go
andare', 3, 1799107200000);
INSERT INTO items VALUES ('ada', '01a2ea1e-6818-7388-a85f-d097d6d020e5', '01a2ea1e-6817-7563-9871-011df37c4c6a', 2, 'perché', 'why', '[]', 'it', 'en', '', '', 'image', 'picture-1', 1798761600001, NULL, 'pending', NULL, NULL, 'perché', 'why', 'perche
why', 0, NULL);
INSERT INTO items VALUES ('ada', '01a2ea1e-6818-7388-a85f-d77d4a7b747f', '01a2ea1e-6817-7563-9871-011df37c4c6a', 3, '', '', '[]', '', '', '', '', 'none', NULL, 1798761600001, 1798761600000, 'pending', NULL, NULL, '', '', '', 0, NULL);
INSERT INTO items VALUES ('ada', 'course-italian-numbers~one', 'course-italian-numbers', 1, 'uno', 'one', '[]', 'it', 'en', '', '', 'none', NULL, 0, NULL, 'synced', NULL, NULL, 'uno', 'one', 'uno
one', 0, NULL);
INSERT INTO items VALUES ('ada', 'course-italian-numbers~two', 'course-italian-numbers', 2, 'due', 'two', '[]', 'it', 'en', '', '', 'none', NULL, 0, NULL, 'synced', NULL, NULL, 'due', 'two', 'due
two', 0, NULL);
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
INSERT INTO progress VALUES ('ada', '01a2ea1e-6817-7563-9871-04a2edbd0fad', '01a2ea1e-6817-7563-9871-011df37c4c6a', 3, 3, 0, 1798761600000, 1799107200000, 1798761600002, 'pending', NULL, NULL);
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
INSERT INTO sessions VALUES ('ada', '01a2ea1e-681c-765f-91e0-e48bd3d92224', 'course-italian-numbers', 'italian-numbers', 'multiple', 1798761600000, 1798761600000, 900, 9, 10, 1, 0, '{"missed":["course-italian-numbers~one"],"movedUp":9,"reset":1,"request":{"collectionId":"course-italian-numbers","mode":"multiple","length":10,"dueOnly":false,"reverse":false,"byEar":false},"masteryBefore":0,"masteryAfter":18}');
CREATE TABLE media_files (
  owner_id TEXT NOT NULL,
  id TEXT NOT NULL,
  name TEXT NOT NULL,
  bytes INTEGER NOT NULL,
  PRIMARY KEY (owner_id, id)
);
INSERT INTO media_files VALUES ('ada', 'picture-1', 'picture-1.png', 68);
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
CREATE INDEX sessions_to_submit ON sessions (owner_id) WHERE ranked AND NOT submitted
;
CREATE INDEX items_by_media ON items (owner_id, media_id, sync_state, updated_at)
  WHERE media_id IS NOT NULL
;
PRAGMA user_version = 2;
