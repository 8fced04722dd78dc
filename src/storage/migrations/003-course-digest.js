export default `
-- A server that was restored from a backup may give a version's number to other content.
ALTER TABLE collections ADD COLUMN course_digest TEXT
`;
