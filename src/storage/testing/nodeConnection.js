import Sqlite from '../../../server/database/Sqlite.js';

// expo-sqlite takes named values with their prefix, and better-sqlite3 without it.
const bindable = (values) =>
  Array.isArray(values)
    ? values
    : Object.fromEntries(Object.entries(values).map(([name, value]) => [name.slice(1), value]));

/** Real SQLite behind the part of expo-sqlite's interface that the app uses. */
export function nodeConnection(file = ':memory:') {
  const raw = new Sqlite(file);
  const statements = new Map();
  function prepared(text) {
    if (!statements.has(text)) statements.set(text, raw.prepare(text));
    return statements.get(text);
  }
  return {
    raw,
    execAsync: async (text) => void raw.exec(text),
    runAsync: async (text, values) => prepared(text).run(bindable(values)),
    getAllAsync: async (text, values) => prepared(text).all(bindable(values)),
    getFirstAsync: async (text, values) => prepared(text).get(bindable(values)) ?? null,
    closeAsync: async () => void raw.close(),
  };
}
