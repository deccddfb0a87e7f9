INSERT INTO users (id, auth_subject, display_name, age_confirmed, change_sequence, created_at)
VALUES (gen_random_uuid(), 'email:learner@example.test', '', true, 3, now());

INSERT INTO books (id, user_id, change_sequence, created_at, updated_at, title, author, isbn, has_cover)
SELECT gen_random_uuid(), id, 1, now(), now(), 'Biology', '', '', false FROM users;

INSERT INTO chapters (id, user_id, change_sequence, created_at, updated_at, book_id, title, sort_order)
SELECT gen_random_uuid(), user_id, 2, now(), now(), id, 'Cells', 0 FROM books;

INSERT INTO pages (
    id, user_id, change_sequence, created_at, updated_at, chapter_id, import_id, file_name, source_hash, sort_order,
    status, page_label, is_label_fixed, rotation, image_key, thumb_key, edited_text, revision, has_learner_text,
    was_approved, is_text_layer, latest_extraction_id, latest_extraction_status, failure_code
)
SELECT gen_random_uuid(), user_id, 3, now(), now(), id, gen_random_uuid(), '', '', 0,
    'approved', '84', false, 0, '', '', 'Ca²⁺ enters the cell.', 2, true,
    true, false, gen_random_uuid(), 'complete', ''
FROM chapters;
