import { hashOf } from '../hashOf.js';

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slots = new Proxy({}, { get: (_, name) => new Slot(name) });

/** By a prepared query's text, the name under which PostgreSQL keeps its plan. */
export const statementNames = new Map();

export function nameStatement(text) {
  if (!statementNames.has(text)) statementNames.set(text, hashOf(text));
}

/**
 * For the queries of every sync, which take longer to build than to run. `build(db, values)` is
 * called once, with stand-ins for the values.
 */
export function prepared(build) {
  const compiled = new WeakMap();

  function compile(db) {
    if (!compiled.has(db)) {
      compiled.set(db, build(db, slots).compile(db));
      nameStatement(compiled.get(db).sql);
    }
    return compiled.get(db);
  }

  function bind(db, values) {
    const { sql, parameters } = compile(db);
    const fill = (value) => (value instanceof Slot ? values[value.name] : value);
    return { sql, parameters: parameters.map(fill) };
  }

  return {
    /** The query with its values, for `db.writeAll`. */
    bind,

    /** Gives the query's rows, from within the transaction if there is one. */
    async run(db, values, trx = db) {
      const { query, queryId } = compile(db);
      return (await trx.executeQuery({ query, queryId, ...bind(db, values) })).rows;
    },
  };
}
