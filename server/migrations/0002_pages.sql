CREATE TABLE pdf_imports (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- NULL once the range is confirmed: from then on the pages, which can move, need the file.
    chapter_id   uuid REFERENCES chapters ON DELETE CASCADE,
    file_name    text NOT NULL,
    file_hash    text NOT NULL,
    -- The upload, then the unlocked copy of its range, then '' when every page has an image.
    file_key     text NOT NULL,
    is_confirmed boolean NOT NULL,
    expires_at   timestamptz NOT NULL
);
CREATE INDEX ON pdf_imports (user_id);
CREATE INDEX ON pdf_imports (chapter_id);

CREATE TABLE pages (
    id                       uuid PRIMARY KEY,
    user_id                  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    change_sequence          bigint NOT NULL,
    created_at               timestamptz NOT NULL,
    updated_at               timestamptz NOT NULL,
    chapter_id               uuid NOT NULL REFERENCES chapters ON DELETE CASCADE,
    -- Groups the pages of one import. For a PDF it is also the id of its pdf_imports row.
    import_id                uuid NOT NULL,
    pdf_page_index           integer,
    file_name                text NOT NULL,
    source_hash              text NOT NULL,
    sort_order               integer NOT NULL,
    status                   text NOT NULL CHECK (status IN ('extracting', 'needs_review', 'approved', 'failed')),
    page_label               text NOT NULL,
    is_label_fixed           boolean NOT NULL,
    rotation                 integer NOT NULL,
    image_key                text NOT NULL,
    thumb_key                text NOT NULL,
    edited_text              text NOT NULL,
    revision                 integer NOT NULL,
    has_learner_text         boolean NOT NULL,
    was_approved             boolean NOT NULL,
    flagged_words            jsonb,
    notices                  jsonb,
    is_text_layer            boolean NOT NULL,
    extraction_id            uuid,
    latest_extraction_id     uuid NOT NULL,
    latest_extraction_status text NOT NULL,
    dismissed_extraction_id  uuid,
    failure_code             text NOT NULL
);
CREATE INDEX ON pages (user_id, change_sequence);
CREATE INDEX ON pages (chapter_id);
CREATE INDEX ON pages (import_id);
CREATE TRIGGER insert_tombstone AFTER DELETE ON pages
    FOR EACH ROW EXECUTE FUNCTION insert_tombstone('pages');

CREATE TABLE extractions (
    id             uuid PRIMARY KEY,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    page_id        uuid NOT NULL REFERENCES pages ON DELETE CASCADE,
    created_at     timestamptz NOT NULL,
    status         text NOT NULL CHECK (status IN ('pending', 'complete', 'failed')),
    queue          text NOT NULL,
    attempt_count  integer NOT NULL,
    source_hash    text NOT NULL,
    image_key      text NOT NULL,
    thumb_key      text NOT NULL,
    image_width    integer NOT NULL,
    image_height   integer NOT NULL,
    ocr_text       text NOT NULL,
    words          jsonb,
    left_out_lines jsonb,
    page_label     text NOT NULL,
    notices        jsonb,
    is_text_layer  boolean NOT NULL
);
CREATE INDEX ON extractions (user_id, status);
CREATE INDEX ON extractions (page_id);
CREATE INDEX ON extractions (created_at) WHERE status = 'pending';

-- Each stored object of a user has a row here or in file_deletions, from before it is written until after it is deleted.
CREATE TABLE media_files (
    key           text PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    page_id       uuid REFERENCES pages ON DELETE CASCADE,
    pdf_import_id uuid REFERENCES pdf_imports ON DELETE CASCADE
);
CREATE INDEX ON media_files (user_id);
CREATE INDEX ON media_files (page_id);
CREATE INDEX ON media_files (pdf_import_id);

CREATE TABLE file_deletions (
    key    text PRIMARY KEY,
    due_at timestamptz NOT NULL
);
CREATE INDEX ON file_deletions (due_at);

-- A trigger, so that every cascade (page, chapter, book, account) queues its files in the same transaction.
CREATE FUNCTION insert_file_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO file_deletions (key, due_at) VALUES (OLD.key, now());
    RETURN NULL;
END;
$$;
CREATE TRIGGER insert_file_deletion AFTER DELETE ON media_files
    FOR EACH ROW EXECUTE FUNCTION insert_file_deletion();
