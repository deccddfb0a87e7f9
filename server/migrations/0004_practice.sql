CREATE TABLE practice_items (
    id                uuid PRIMARY KEY,
    user_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    change_sequence   bigint NOT NULL,
    created_at        timestamptz NOT NULL,
    updated_at        timestamptz NOT NULL,
    chapter_id        uuid NOT NULL REFERENCES chapters ON DELETE CASCADE,
    mode              text NOT NULL,
    prompt            text NOT NULL,
    -- No foreign key: an item and its history outlive its page.
    source_page_ids   jsonb,
    passage_text      text NOT NULL,
    passage_start     integer,
    passage_end       integer,
    choices           jsonb,
    answer_key        text NOT NULL,
    is_source_changed boolean NOT NULL
);
CREATE INDEX ON practice_items (user_id, change_sequence);
CREATE INDEX ON practice_items (chapter_id);
CREATE TRIGGER insert_tombstone AFTER DELETE ON practice_items
    FOR EACH ROW EXECUTE FUNCTION insert_tombstone('practiceItems');

CREATE TABLE attempts (
    id                 uuid PRIMARY KEY,
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    change_sequence    bigint NOT NULL,
    created_at         timestamptz NOT NULL,
    updated_at         timestamptz NOT NULL,
    item_id            uuid NOT NULL REFERENCES practice_items ON DELETE CASCADE,
    chapter_id         uuid NOT NULL,
    mode               text NOT NULL,
    raw_input          text NOT NULL,
    confirmed_text     text NOT NULL,
    drawing_key        text NOT NULL,
    score              integer CHECK (score BETWEEN 0 AND 100),
    graded_by          text NOT NULL,
    feedback           text NOT NULL,
    key_points         jsonb,
    diff               jsonb,
    local_date         text NOT NULL,
    utc_offset_minutes integer NOT NULL
);
CREATE INDEX ON attempts (user_id, change_sequence);
CREATE INDEX ON attempts (item_id);
CREATE TRIGGER insert_tombstone AFTER DELETE ON attempts
    FOR EACH ROW EXECUTE FUNCTION insert_tombstone('attempts');

CREATE TABLE error_entries (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    change_sequence bigint NOT NULL,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    attempt_id      uuid NOT NULL REFERENCES attempts ON DELETE CASCADE,
    item_id         uuid NOT NULL,
    note            text NOT NULL,
    is_resolved     boolean NOT NULL,
    is_dismissed    boolean NOT NULL
);
CREATE INDEX ON error_entries (user_id, change_sequence);
CREATE INDEX ON error_entries (attempt_id);
CREATE TRIGGER insert_tombstone AFTER DELETE ON error_entries
    FOR EACH ROW EXECUTE FUNCTION insert_tombstone('errorEntries');

CREATE TABLE review_states (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    change_sequence bigint NOT NULL,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    item_id         uuid NOT NULL REFERENCES practice_items ON DELETE CASCADE,
    ease            double precision NOT NULL,
    interval_days   integer NOT NULL,
    repetitions     integer NOT NULL,
    due_date        text NOT NULL
);
CREATE INDEX ON review_states (user_id, change_sequence);
CREATE INDEX ON review_states (item_id);
CREATE TRIGGER insert_tombstone AFTER DELETE ON review_states
    FOR EACH ROW EXECUTE FUNCTION insert_tombstone('reviewStates');

-- The approved pages whose items have not been brought up to date yet.
CREATE TABLE pending_item_drafts (
    page_id uuid PRIMARY KEY REFERENCES pages ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON pending_item_drafts (user_id);

-- A trigger, so that an approval and its pending draft commit together.
CREATE FUNCTION insert_pending_item_draft() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO pending_item_drafts (page_id, user_id) VALUES (NEW.id, NEW.user_id) ON CONFLICT DO NOTHING;
    RETURN NULL;
END;
$$;
CREATE TRIGGER insert_pending_item_draft AFTER UPDATE ON pages FOR EACH ROW
    WHEN (NEW.status = 'approved' AND (OLD.status <> 'approved' OR OLD.revision <> NEW.revision))
    EXECUTE FUNCTION insert_pending_item_draft();

INSERT INTO pending_item_drafts (page_id, user_id) SELECT id, user_id FROM pages WHERE status = 'approved';
