import { OperatorError } from '../OperatorError.js';
import { SQLITE_PACKAGE } from './sqlitePackage.js';

// npm says nothing when an optional package fails to install.
function explain(cause) {
  throw new OperatorError(
    `The package ${SQLITE_PACKAGE} is missing. Install again with this Node, optional packages included. Node 20 needs a C++ compiler for that.`,
    { cause },
  );
}

/** better-sqlite3's Database class. */
export default (await import(SQLITE_PACKAGE).catch(explain)).default;
