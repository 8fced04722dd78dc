// Version 13 ships its binaries but needs Node 22. Version 12 is there for Node 20.
export const SQLITE_PACKAGE =
  parseInt(process.versions.node) >= 22 ? 'better-sqlite3-13' : 'better-sqlite3';
