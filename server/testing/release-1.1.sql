-- A database as release 1.1 stored it. Never edit it: later migrations must keep opening it.
-- Ada's device is src/storage/testing/release-1.1.sql, which has yet to fetch the item venire.

CREATE TABLE "kysely_migration" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
INSERT INTO kysely_migration VALUES ('001-core', '2027-01-09T08:31:58.325Z');
INSERT INTO kysely_migration VALUES ('002-sync', '2027-01-09T08:31:58.329Z');
INSERT INTO kysely_migration VALUES ('003-media', '2027-01-09T08:31:58.330Z');
INSERT INTO kysely_migration VALUES ('004-courses-by-collection-id', '2027-01-09T08:31:58.333Z');

CREATE TABLE "kysely_migration_lock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
INSERT INTO kysely_migration_lock VALUES ('migration_lock', 0);

CREATE TABLE history (epoch TEXT NOT NULL);
INSERT INTO history VALUES ('e1c28ee7-735b');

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
INSERT INTO users VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'ada@example.com', '$argon2id$v=19$m=19456,t=2,p=1$whp6gmey3s7VfbrgT7lM1Q$G5agKPIKC5iq4uBxQCVkVMCW3ggpjZwQn0IP+tV6Ne4', 'Ada', 1.25, 'WSJVRGSF', '8BNZKK7D', 1799362800000);
INSERT INTO users VALUES ('2826f401-f831-4579-a9ee-ee95f5c7a474', 'bob@example.com', '$argon2id$v=19$m=19456,t=2,p=1$SU1nZFfWr6fctYERA5bRfw$gLRjK+tRhbGS1kHYhoXbRD/tusUqgqMTqGkcJTiTINk', 'Bob', 1, '8BNZKK7D', NULL, 1799362800000);

CREATE TABLE tokens (
    hash TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    created_at BIGINT NOT NULL
  );
INSERT INTO tokens VALUES ('LFmwwfNGDZ_KbtFgxVj03RRm1UbEEbFSwioE3SqgOxE', '52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 1799362800000);
INSERT INTO tokens VALUES ('2mfnS1zXBN5_te7KKBXKGAACZEr6Z3zGI4oRMLBoC9g', '2826f401-f831-4579-a9ee-ee95f5c7a474', 1799362800000);

CREATE TABLE attempts (
    bucket TEXT PRIMARY KEY,
    used INTEGER NOT NULL,
    resets_at BIGINT NOT NULL
  );
INSERT INTO attempts VALUES ('mjelOzW2r3Krb0mNHl2z31-XcULj1tsEycED71cyigU', 0, 1799367300000);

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
INSERT INTO entitlements VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'purchase', 'study.monthly', 'study', 'store', 1, 1799971200000);
INSERT INTO entitlements VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'referral', 'referral', 'study', 'referral', 0, 1800576000000);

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
INSERT INTO courses VALUES ('numbers', 'Numbers', 'Languages', '', 0, 1, 0, 1, 4, '1i52-cHRQmVCEKU4mMzr5b_kpKl-r6at2rAmtxKkWnE', '[{"prompt":"uno","answer":"one","promptLang":"it","answerLang":"en","id":"one"},{"prompt":"due","answer":"two","promptLang":"it","answerLang":"en","id":"two"},{"prompt":"tre","answer":"three","promptLang":"it","answerLang":"en","id":"three"},{"prompt":"quattro","answer":"four","promptLang":"it","answerLang":"en","id":"four"}]', '[{"prompt":"uno","answer":"one","distractors":[],"promptLang":"it","answerLang":"en","promptSayAs":"","answerSayAs":"","id":"one"},{"prompt":"due","answer":"two","distractors":[],"promptLang":"it","answerLang":"en","promptSayAs":"","answerSayAs":"","id":"two"},{"prompt":"tre","answer":"three","distractors":[],"promptLang":"it","answerLang":"en","promptSayAs":"","answerSayAs":"","id":"three"},{"prompt":"quattro","answer":"four","distractors":[],"promptLang":"it","answerLang":"en","promptSayAs":"","answerSayAs":"","id":"four"}]');
INSERT INTO courses VALUES ('colours', 'Colours', 'Languages', '', 0, 1, 0, 1, 2, '34QMh2hQY51Q2E_7aRqSNE5XBWnFrtDTXEaHSPKji_0', '[{"prompt":"rosso","answer":"red","promptLang":"it","answerLang":"en","id":"red"},{"prompt":"verde","answer":"green","promptLang":"it","answerLang":"en","id":"green"}]', '[{"prompt":"rosso","answer":"red","distractors":[],"promptLang":"it","answerLang":"en","promptSayAs":"","answerSayAs":"","id":"red"},{"prompt":"verde","answer":"green","distractors":[],"promptLang":"it","answerLang":"en","promptSayAs":"","answerSayAs":"","id":"green"}]');
INSERT INTO courses VALUES ('birds', 'Birds', 'Languages', '', 0, 1, 0, 1, 1, '-lehA-4ZB5zNC8g5v8hoyDxAqBfr9QlAMizJyThqvBM', '[{"prompt":"gufo","answer":"owl","promptLang":"it","answerLang":"en","id":"owl"}]', '[{"prompt":"gufo","answer":"owl","distractors":[],"promptLang":"it","answerLang":"en","promptSayAs":"","answerSayAs":"","id":"owl"}]');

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
INSERT INTO sessions VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'sent-session', 'numbers', 'multiple', 1799363190000, 1799363220000, 800, 8, 10, 0);
INSERT INTO sessions VALUES ('2826f401-f831-4579-a9ee-ee95f5c7a474', 'session', 'numbers', 'multiple', 1, 1799366400000, 1500, 15, 20, 0);

CREATE TABLE sync_counters (user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE PRIMARY KEY, counter BIGINT NOT NULL);
INSERT INTO sync_counters VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 28);

CREATE TABLE collections (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    seq BIGINT NOT NULL,
    deleted_at BIGINT,
    data TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
  );
INSERT INTO collections VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'course-birds', 20, 1799363280000, '["course-birds",1799363280000,1799363280000,1799363100000,0,"","",false]');
INSERT INTO collections VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'course-colours', 24, NULL, '["course-colours",1799363340000,null,1799363340000,1,"Colours","",false]');
INSERT INTO collections VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'course-numbers', 3, NULL, '["course-numbers",1799363220000,null,1799363220000,0,"Numbers","",false]');
INSERT INTO collections VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'old', 22, 1799363280000, '["old",1799363280000,1799363280000,1799363040000,0,"","",false]');
INSERT INTO collections VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'verbs', 5, NULL, '["verbs",1799362980000,null,1799362980000,0,"Verbs","Everyday ones",false]');

CREATE TABLE items (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    seq BIGINT NOT NULL,
    collection_id TEXT NOT NULL, media_id TEXT, deleted_at BIGINT,
    data TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
  );
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'andare', 6, 'verbs', NULL, NULL, '["andare",1799362980000,null,"verbs",1,"andare","to go",["to come"],"it","en","andàre","","none",null]');
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'perche', 7, 'verbs', '00000000-0000-4000-8000-000000000001', NULL, '["perche",1799362980000,null,"verbs",2,"perché","why",[],"it","en","","","image","00000000-0000-4000-8000-000000000001"]');
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'essere', 8, 'verbs', NULL, NULL, '["essere",1799362980000,null,"verbs",3,"essere","to be",[],"it","en","","","none",null]');
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'avere', 9, 'verbs', NULL, NULL, '["avere",1799362980000,null,"verbs",4,"avere","to own",[],"it","en","","","none",null]');
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'dire', 23, 'verbs', NULL, 1799363280000, '["dire",1799363280000,1799363280000,"verbs",5,"","",[],"","","","","none",null]');
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'dare', 11, 'verbs', NULL, NULL, '["dare",1799362980000,null,"verbs",6,"dare","to give",[],"it","en","","","none",null]');
INSERT INTO items VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'venire', 27, 'verbs', NULL, NULL, '["venire",1799366400000,null,"verbs",7,"venire","to come",[],"it","en","","","none",null]');

CREATE TABLE progress (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    seq BIGINT NOT NULL,
    collection_id TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (user_id, id)
  );
INSERT INTO progress VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'dire', 13, 'verbs', '["dire",1799363220000,"verbs",0,1,1,0,1799363220000,1799449620000]');
INSERT INTO progress VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'essere', 15, 'verbs', '["essere",1799363220001,"verbs",0,0,0,0,null,null]');
INSERT INTO progress VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'course-numbers~one', 18, 'course-numbers', '["course-numbers~one",1799363220001,"course-numbers",0,2,2,0,1799363220000,1799536020000]');
INSERT INTO progress VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'course-numbers~two', 19, 'course-numbers', '["course-numbers~two",1799363220000,"course-numbers",0,0,0,1,1799363220000,1799363220000]');
INSERT INTO progress VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'andare', 25, 'verbs', '["andare",1799366400002,"verbs",0,3,3,0,1799366400000,1799712000000]');
INSERT INTO progress VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'course-colours~red', 26, 'course-colours', '["course-colours~red",1799363340000,"course-colours",1,1,1,0,1799363340000,1799449740000]');
INSERT INTO progress VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', 'venire', 28, 'verbs', '["venire",1799366400000,"verbs",0,1,1,0,1799366400000,1799452800000]');

CREATE TABLE media_files (
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    bytes BIGINT NOT NULL,
    PRIMARY KEY (user_id, id)
  );
INSERT INTO media_files VALUES ('52ee1641-ffd4-484a-b53e-ae7b30d0e86e', '00000000-0000-4000-8000-000000000001', 'image/gif', 29);

CREATE INDEX tokens_by_user ON tokens (user_id);
CREATE INDEX attempts_by_reset ON attempts (resets_at);
CREATE INDEX sessions_by_player ON sessions (user_id, course_id, mode, beaten_at, ended_at)
    WHERE beaten_at < ended_at;
CREATE INDEX sessions_by_rank ON sessions (course_id, mode, score DESC, ended_at, user_id, beaten_at)
    WHERE beaten_at < ended_at;
CREATE INDEX collections_by_seq ON collections (user_id, seq);
CREATE INDEX items_by_seq ON items (user_id, seq);
CREATE INDEX items_by_collection ON items (user_id, collection_id, deleted_at);
CREATE INDEX items_by_media ON items (user_id, media_id) WHERE media_id IS NOT NULL;
CREATE INDEX progress_by_seq ON progress (user_id, seq);
CREATE INDEX progress_by_collection ON progress (user_id, collection_id);
