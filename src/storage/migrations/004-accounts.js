export default `
-- The cursor at which a download will be complete.
ALTER TABLE sync_positions ADD COLUMN latest INTEGER NOT NULL DEFAULT 0;

-- Finds a library again whose account a restored server no longer knows.
CREATE TABLE accounts (owner_id TEXT PRIMARY KEY, email TEXT NOT NULL)
`;
