import { databaseFromBytes } from '../../../../bin/commands/databaseFromBytes.js';
import { openDeckFile } from '../../deck/openDeckFile.js';
import { memoryFile } from './memoryFile.js';

export const NOW = Date.UTC(2024, 3, 10, 12);

export const openFile = (file, tools) =>
  openDeckFile(file, { openDatabase: databaseFromBytes, locale: 'en-US', now: NOW, ...tools });

export const openBytes = (bytes, { name = 'deck', ...tools } = {}) =>
  openFile(memoryFile(name, bytes), tools);
