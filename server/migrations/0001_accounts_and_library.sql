CREATE TABLE users (
    id              uuid PRIMARY KEY,
    -- The identity that created the account: 'email:<address>' or 'google:<subject>'.
    auth_subject    text NOT NULL UNIQUE,
    -- Verified and lower case. NULL for a Google account whose address is unverified.
    email           text UNIQUE,
    google_subject  text UNIQUE,
    display_name    text NOT NULL,
    age_confirmed   boolean NOT NULL CHECK (age_confirmed),
    -- The last position allocated in this user's change feed.
    change_sequence bigint NOT NULL,
    created_at      timestamptz NOT NULL
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE email_codes (
    email                text PRIMARY KEY,
    code_hash            bytea NOT NULL,
    failed_attempt_count integer NOT NULL,
    expires_at           timestamptz NOT NULL
);
CREATE INDEX ON email_codes (expires_at);

CREATE TABLE idempotency_keys (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key        uuid NOT NULL,
    applied_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);
CREATE INDEX ON idempotency_keys (user_id, applied_at);

CREATE TABLE tombstones (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    record_id       uuid NOT NULL,
    record_type     text NOT NULL,
    -- Set for the root of a deletion only, because devices delete its descendants themselves.
    change_sequence bigint,
    PRIMARY KEY (user_id, record_type, record_id)
);
CREATE INDEX ON tombstones (user_id, change_sequence) WHERE change_sequence IS NOT NULL;

-- Every synced table runs this after a delete, with its RecordType as the argument, so that a write
-- to a cascaded record is recognised too. The join yields no row while the user is being deleted.
CREATE FUNCTION insert_tombstone() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO tombstones (user_id, record_id, record_type)
    SELECT id, OLD.id, TG_ARGV[0] FROM users WHERE id = OLD.user_id;
    RETURN NULL;
END;
$$;

CREATE TABLE books (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    change_sequence bigint NOT NULL,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    title           text NOT NULL,
    author          text NOT NULL,
    isbn            text NOT NULL,
    has_cover       boolean NOT NULL
);
CREATE INDEX ON books (user_id, change_sequence);
CREATE TRIGGER insert_tombstone AFTER DELETE ON books
    FOR EACH ROW EXECUTE FUNCTION insert_tombstone('books');

CREATE TABLE chapters (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    change_sequence bigint NOT NULL,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    book_id         uuid NOT NULL REFERENCES books ON DELETE CASCADE,
    title           text NOT NULL,
    sort_order      integer NOT NULL
);
CREATE INDEX ON chapters (user_id, change_sequence);
CREATE INDEX ON chapters (book_id);
CREATE TRIGGER insert_tombstone AFTER DELETE ON chapters
    FOR EACH ROW EXECUTE FUNCTION insert_tombstone('chapters');

CREATE TABLE word_corrections (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    change_sequence bigint NOT NULL,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    book_id         uuid NOT NULL REFERENCES books ON DELETE CASCADE,
    reading         text NOT NULL,
    correction      text NOT NULL
);
CREATE INDEX ON word_corrections (user_id, change_sequence);
CREATE INDEX ON word_corrections (book_id);
CREATE TRIGGER insert_tombstone AFTER DELETE ON word_corrections
    FOR EACH ROW EXECUTE FUNCTION insert_tombstone('wordCorrections');

CREATE TABLE catalog_entries (
    isbn       text PRIMARY KEY,
    title      text NOT NULL,
    -- Open Library identifiers. A dump lists editions, authors and covers separately, in any order.
    author_key text NOT NULL,
    cover_id   bigint NOT NULL
);

CREATE TABLE catalog_authors (
    key  text PRIMARY KEY,
    name text NOT NULL
);

-- The covers that the object store holds.
CREATE TABLE catalog_covers (
    id bigint PRIMARY KEY
);
