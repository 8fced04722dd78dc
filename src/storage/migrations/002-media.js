export default `
-- id is what items refer to. name is the file's, made on this device, and is never a path.
CREATE TABLE media_files (
  owner_id TEXT NOT NULL,
  id TEXT NOT NULL,
  name TEXT NOT NULL,
  bytes INTEGER NOT NULL,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX items_by_media ON items (owner_id, media_id, sync_state, updated_at)
  WHERE media_id IS NOT NULL
`;
