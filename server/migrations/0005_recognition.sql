-- A transcription is not synced: it lasts until the device has fetched its text, or until expires_at.
CREATE TABLE transcriptions (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    chapter_id    uuid NOT NULL REFERENCES chapters ON DELETE CASCADE,
    purpose       text NOT NULL,
    status        text NOT NULL,
    recording_key text NOT NULL,
    text          text NOT NULL,
    error_code    text NOT NULL,
    expires_at    timestamptz NOT NULL
);
CREATE INDEX ON transcriptions (user_id);
CREATE INDEX ON transcriptions (chapter_id);

-- A drawing belongs to its chapter, and expires, until an attempt takes it over.
ALTER TABLE media_files
    ADD COLUMN transcription_id uuid REFERENCES transcriptions ON DELETE CASCADE,
    ADD COLUMN chapter_id       uuid REFERENCES chapters ON DELETE CASCADE,
    ADD COLUMN attempt_id       uuid REFERENCES attempts ON DELETE CASCADE,
    ADD COLUMN expires_at       timestamptz;
CREATE INDEX ON media_files (transcription_id) WHERE transcription_id IS NOT NULL;
CREATE INDEX ON media_files (chapter_id) WHERE chapter_id IS NOT NULL;
CREATE INDEX ON media_files (attempt_id) WHERE attempt_id IS NOT NULL;
CREATE INDEX ON media_files (expires_at) WHERE expires_at IS NOT NULL;
