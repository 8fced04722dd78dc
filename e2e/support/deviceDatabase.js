import Sqlite from '../../server/database/Sqlite.js';

// The browser's SQLite keeps each file behind a header of this size, which starts with its name.
const HEADER_BYTES = 4096;

async function readLibraryFile(headerBytes) {
  const root = await navigator.storage.getDirectory();
  for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
    const file = await handle.getFile();
    if ((await file.slice(0, 512).text()).includes('library.db\0')) {
      return new Uint8Array(await file.slice(headerBytes).arrayBuffer()).toBase64();
    }
  }
  throw new Error('The page has no library');
}

/** Runs a query on a copy of what the page has really stored. */
export async function queryDevice(page, sql) {
  // A write that lands in the middle of the copy spoils it, so it is simply taken again.
  for (let tries = 1; ; tries += 1) {
    try {
      const bytes = Buffer.from(await page.evaluate(readLibraryFile, HEADER_BYTES), 'base64');
      return new Sqlite(bytes).prepare(sql).all();
    } catch (error) {
      if (tries === 5) throw error;
    }
  }
}
