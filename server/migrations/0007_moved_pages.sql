-- A device that missed the move still has the page in an earlier chapter, so the page's deletion enters the feed itself.
ALTER TABLE pages ADD COLUMN was_moved boolean NOT NULL DEFAULT false;
