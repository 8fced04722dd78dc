import { v7 as newId } from 'uuid';
import { itemContent } from '../../rules/validation.js';
import { openDatabase } from '../database.js';
import { GUEST, openLibrary } from '../library.js';
import { nodeConnection } from './nodeConnection.js';

export async function testLibrary({ ownerId = GUEST, now = Date.now, file } = {}) {
  const connection = nodeConnection(file);
  const database = await openDatabase(connection);
  const open = (owner) => openLibrary(database, owner, { now, newId });
  return { connection, database, open, library: await open(ownerId) };
}

export const testItem = (prompt, answer, rest = {}) =>
  itemContent.parse({ prompt, answer, promptLang: 'it', answerLang: 'en', ...rest });

export const numberedItems = (count) =>
  Array.from({ length: count }, (_, index) => testItem(`parola ${index}`, `word ${index}`));

export const addCollection = (library, items, title = 'Italian') =>
  library.items.addMany({ collection: { title } }, items);
