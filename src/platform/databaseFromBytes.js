import { deserializeDatabaseAsync } from 'expo-sqlite';

/** A connection to a database that lives in memory until it is closed. */
export const databaseFromBytes = (bytes) => deserializeDatabaseAsync(bytes);
