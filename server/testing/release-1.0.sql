-- A database as release 1.0 stored it. Never edit it: later migrations must keep opening it.

CREATE TABLE "kysely_migration" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
INSERT INTO kysely_migration VALUES ('001-core', '2027-01-06T07:33:35.571Z');
INSERT INTO kysely_migration VALUES ('002-sync', '2027-01-06T07:33:35.573Z');
INSERT INTO kysely_migration VALUES ('003-media', '2027-01-06T07:33:35.574Z');

CREATE TABLE "kysely_migration_lock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
INSERT INTO kysely_migration_lock VALUES ('migration_lock', 0);

CREATE TABLE history (epoch TEXT NOT NULL);
INSERT INTO history VALUES ('424796ea-c554');

CREATE TABLE users (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL UNIQUE,
    password_hash TEXT NOT NULL,
    display_name TEXT NOT NULL,
    tts_rate DOUBLE PRECISION NOT NULL,
    referral_code TEXT NOT NULL UNIQUE,
    referral_redeemed TEXT,
    created_at BIGINT NOT NULL
  );
INSERT INTO users VALUES ('07e0a7fe-b662-46b4-b91d-263ae6a9eede', 'ada@example.com', '$argon2id$v=19$m=19456,t=2,p=1$xXUmIu+FJULCeD6sr54+dg$Ak1rFxixiQ5co5CSG7FWaGpcaUzYlW5lKREqQMs9p1Y', 'Ada', 1.25, 'GBC63DK9', '3B78MG8C', 1798761600000);
INSERT INTO users VALUES ('7b8105da-8e3a-42a7-ace0-668d4a15a971', 'bob@example.com', '$argon2id$v=19$m=19456,t=2,p=1$idz4aN0/DAQLh+rury8iWQ$6eR8JgyYHb95jhcRiwi40rBq9WICDvYsrX0MWN2BCQI', 'Bob', 1, '3B78MG8C', NULL, 1798761600000);

CREATE TABLE tokens (
    hash TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    created_at BIGINT NOT NULL
  );
INSERT INTO tokens VALUES ('pNAUYHC8fvpn7j-8PagmwVbcFfqmEgfi4_likB4ANgE', '07e0a7fe-b662-46b4-b91d-263ae6a9eede', 1798761600000);
INSERT INTO tokens VALUES ('Lo_TQyU_5ZRbAWhoyKxkkEKcftxtFlVSTqb_tHAnGjM', '7b8105da-8e3a-42a7-ace0-668d4a15a971', 1798761600000);
CREATE INDEX tokens_by_user ON tokens (user_id);

CREATE TABLE attempts (
    bucket TEXT PRIMARY KEY,
    used INTEGER NOT NULL,
    resets_at BIGINT NOT NULL
  );
INSERT INTO attempts VALUES ('1vi368AzBBZrMycAwBKN33TqCgU5rAozFRh9UZ7rcsA', 2, 1798762500000);
INSERT INTO attempts VALUES ('mjelOzW2r3Krb0mNHl2z31-XcULj1tsEycED71cyigU', 0, 1798762500000);
CREATE INDEX attempts_by_reset ON attempts (resets_at);

CREATE TABLE entitlements (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    product_id TEXT NOT NULL,
    tier TEXT NOT NULL,
    source TEXT NOT NULL,
    is_trial INTEGER NOT NULL,
    expires_at BIGINT NOT NULL,
    PRIMARY KEY (user_id, id)
  );
INSERT INTO entitlements VALUES ('07e0a7fe-b662-46b4-b91d-263ae6a9eede', 'purchase', 'study.monthly', 'study', 'store', 1, 1799366400000);
INSERT INTO entitlements VALUES ('07e0a7fe-b662-46b4-b91d-263ae6a9eede', 'referral', 'referral', 'study', 'referral', 0, 1799971200000);

CREATE TABLE courses (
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
  );
INSERT INTO courses VALUES ('italian-beginners', 'Birds', 'Languages', '', 0, 1, 0, 1, 1, '514fPDS0B3ei2tCK0xoCt8NlbYZrvSPFXoW05-y8T6M', '[{"prompt":"il gufo","answer":"the owl","promptLang":"it","answerLang":"en","id":"owl"}]', '[{"prompt":"il gufo","answer":"the owl","distractors":[],"promptLang":"it","answerLang":"en","promptSayAs":"","answerSayAs":"","id":"owl"}]');

CREATE TABLE sessions (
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
  );
INSERT INTO sessions VALUES ('07e0a7fe-b662-46b4-b91d-263ae6a9eede', 'session', 'italian-beginners', 'multiple', 1, 1798761600000, 1200, 12, 20, 0);
INSERT INTO sessions VALUES ('7b8105da-8e3a-42a7-ace0-668d4a15a971', 'session', 'italian-beginners', 'multiple', 1, 1798761600000, 1500, 15, 20, 0);
CREATE INDEX sessions_by_player ON sessions (user_id, course_id, mode, beaten_at, ended_at)
    WHERE beaten_at < ended_at;
CREATE INDEX sessions_by_rank ON sessions (course_id, mode, score DESC, ended_at, user_id, beaten_at)
    WHERE beaten_at < ended_at;

CREATE TABLE sync_counters (user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE PRIMARY KEY, counter BIGINT NOT NULL);
INSERT INTO sync_counters VALUES ('07e0a7fe-b662-46b4-b91d-263ae6a9eede', 3);

CREATE TABLE collections (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    seq BIGINT NOT NULL,
    course_id TEXT, deleted_at BIGINT,
    data TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
  );
INSERT INTO collections VALUES ('07e0a7fe-b662-46b4-b91d-263ae6a9eede', 'verbs', 1, NULL, NULL, '["verbs",1,null,1,0,"Verbs","",false]');
CREATE INDEX collections_by_seq ON collections (user_id, seq);

CREATE TABLE items (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    seq BIGINT NOT NULL,
    collection_id TEXT NOT NULL, media_id TEXT, deleted_at BIGINT,
    data TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
  );
INSERT INTO items VALUES ('07e0a7fe-b662-46b4-b91d-263ae6a9eede', 'item', 2, 'verbs', '00000000-0000-4000-8000-000000000001', NULL, '["item",1,null,"verbs",0,"andare","to go",[],"it","en","","","image","00000000-0000-4000-8000-000000000001"]');
CREATE INDEX items_by_seq ON items (user_id, seq);
CREATE INDEX items_by_collection ON items (user_id, collection_id, deleted_at);
CREATE INDEX items_by_media ON items (user_id, media_id) WHERE media_id IS NOT NULL;

CREATE TABLE progress (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    seq BIGINT NOT NULL,
    collection_id TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
  );
INSERT INTO progress VALUES ('07e0a7fe-b662-46b4-b91d-263ae6a9eede', 'item', 3, 'verbs', '["item",1,"verbs",0,3,3,0,1,2]');
CREATE INDEX progress_by_seq ON progress (user_id, seq);
CREATE INDEX progress_by_collection ON progress (user_id, collection_id);

CREATE TABLE media_files (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    bytes BIGINT NOT NULL,
    PRIMARY KEY (user_id, id)
  );
INSERT INTO media_files VALUES ('07e0a7fe-b662-46b4-b91d-263ae6a9eede', '00000000-0000-4000-8000-000000000001', 'image/gif', 29);
