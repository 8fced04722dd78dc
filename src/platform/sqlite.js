import { openDatabaseAsync } from 'expo-sqlite';

export const connect = () => openDatabaseAsync('library.db');
