import { openDatabaseAsync } from 'expo-sqlite';

/** A phone runs one copy of the app, so the database is always free. */
export const awaitTurn = () => {};

export const connect = () => openDatabaseAsync('library.db');
