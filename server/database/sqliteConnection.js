import Sqlite from './Sqlite.js';

const STATEMENTS_KEPT = 128;

const PRAGMAS = [
  'journal_mode = WAL',
  // Devices forget a change once it is acknowledged, so a commit has to survive a power cut.
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = ON',
  // A page of rows would otherwise spill its undo log to a temporary file.
  'temp_store = MEMORY',
  // The system caches the file too, so the default of 16 MB costs memory and gains no speed.
  'cache_size = -4000',
];

/** A connection that prepares each statement once. `execute` gives a result as Kysely expects it. */
export function connectToSqlite(file) {
  const database = new Sqlite(file);
  try {
    for (const pragma of PRAGMAS) database.pragma(pragma);
  } catch (error) {
    database.close();
    throw error;
  }
  const statements = new Map();

  function prepare(text) {
    if (!statements.has(text)) {
      if (statements.size === STATEMENTS_KEPT) statements.clear();
      statements.set(text, database.prepare(text));
    }
    return statements.get(text);
  }

  function execute(text, values = []) {
    const statement = prepare(text);
    if (statement.reader) return { rows: statement.all(values) };
    return { rows: [], numAffectedRows: BigInt(statement.run(values).changes) };
  }

  return { database, execute, onlyReads: (text) => prepare(text).readonly };
}
