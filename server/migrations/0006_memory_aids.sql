CREATE TABLE memory_aids (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    change_sequence bigint NOT NULL,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    chapter_id      uuid NOT NULL REFERENCES chapters ON DELETE CASCADE,
    type            text NOT NULL CHECK (type IN ('mnemonic', 'story', 'association', 'palace')),
    -- A MemoryAidText of the OpenAPI file. It is written whole, and revision counts its changes.
    text            jsonb NOT NULL,
    revision        integer NOT NULL
);
CREATE INDEX ON memory_aids (user_id, change_sequence);
CREATE INDEX ON memory_aids (chapter_id);
CREATE TRIGGER insert_tombstone AFTER DELETE ON memory_aids
    FOR EACH ROW EXECUTE FUNCTION insert_tombstone('memoryAids');

-- The input and the result of one drafting job. Deleting the row stops the job.
CREATE TABLE memory_aid_drafts (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    chapter_id   uuid NOT NULL REFERENCES chapters ON DELETE CASCADE,
    created_at   timestamptz NOT NULL,
    request      jsonb NOT NULL,
    status       text NOT NULL CHECK (status IN ('pending', 'complete', 'failed')),
    text         jsonb,
    failure_code text NOT NULL
);
CREATE INDEX ON memory_aid_drafts (user_id);
CREATE INDEX ON memory_aid_drafts (chapter_id);
