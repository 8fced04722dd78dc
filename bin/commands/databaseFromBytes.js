/** A database in memory, behind the part of expo-sqlite's interface that the package reader uses. */
export async function databaseFromBytes({ buffer, byteOffset, byteLength }) {
  const { default: Sqlite } = await import('../../server/database/Sqlite.js');
  // The reader has to rename a collation in the schema, which the default mode forbids.
  const database = new Sqlite(Buffer.from(buffer, byteOffset, byteLength)).unsafeMode();
  return {
    execAsync: async (text) => database.exec(text),
    getAllAsync: async (text) => database.prepare(text).all(),
    closeAsync: async () => database.close(),
  };
}
