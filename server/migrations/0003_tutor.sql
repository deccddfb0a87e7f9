CREATE TABLE tutor_sessions (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    change_sequence bigint NOT NULL,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    chapter_id      uuid NOT NULL REFERENCES chapters ON DELETE CASCADE,
    title           text NOT NULL,
    -- The choices of the latest turn. No page id stands for every approved page.
    page_ids        jsonb NOT NULL,
    depth           text NOT NULL CHECK (depth IN ('brief', 'standard', 'detailed'))
);
CREATE INDEX ON tutor_sessions (user_id, change_sequence);
CREATE INDEX ON tutor_sessions (chapter_id);
CREATE TRIGGER insert_tombstone AFTER DELETE ON tutor_sessions
    FOR EACH ROW EXECUTE FUNCTION insert_tombstone('tutorSessions');

CREATE TABLE tutor_messages (
    id                   uuid PRIMARY KEY,
    user_id              uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    change_sequence      bigint NOT NULL,
    created_at           timestamptz NOT NULL,
    updated_at           timestamptz NOT NULL,
    session_id           uuid NOT NULL REFERENCES tutor_sessions ON DELETE CASCADE,
    -- A turn is one question and one answer. The answer's id is the turn's.
    turn_id              uuid NOT NULL,
    turn_index           integer NOT NULL,
    role                 text NOT NULL CHECK (role IN ('user', 'assistant')),
    text                 text NOT NULL,
    citations            jsonb,
    status               text NOT NULL CHECK (status IN ('complete', 'partial', 'failed')),
    engine               text NOT NULL,
    searched_page_count  integer NOT NULL,
    unchecked_page_count integer NOT NULL,
    failure_code         text NOT NULL,
    replaced_turn_id     uuid,
    -- Set, and renewed, only while a process generates the answer.
    heartbeat_at         timestamptz
);
CREATE INDEX ON tutor_messages (user_id, change_sequence);
CREATE INDEX ON tutor_messages (session_id, turn_index);
CREATE TRIGGER insert_tombstone AFTER DELETE ON tutor_messages
    FOR EACH ROW EXECUTE FUNCTION insert_tombstone('tutorMessages');
