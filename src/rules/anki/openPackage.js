import { orDamaged, requireUnpackedSize } from '../archive/archiveFaults.js';
import { LIMITS } from '../limits.js';
import { mimeTypeOfName } from '../media.js';
import { Refusal } from '../Refusal.js';
import { decodeMediaList, decodeMeta } from './protobuf.js';
import { readCollection } from './readCollection.js';
import { unpackZstd } from './unpackZstd.js';

// By generation. Beside a newer one, the oldest is a decoy whose one card asks for an update.
const DATABASES = ['collection.anki2', 'collection.anki21', 'collection.anki21b'];
const HEADER_BYTES = 100;
const DECOY = /^(Please update to the latest Anki version|This file requires a newer version of)/;

function unpackPlain(zip, name, limit) {
  requireUnpackedSize(zip.sizes.get(name), limit);
  return zip.bytes(name);
}

const PLAIN = {
  unpack: unpackPlain,
  listMedia: (bytes, zip) =>
    Object.entries(JSON.parse(new TextDecoder().decode(bytes))).map(([entry, name]) => ({
      entry,
      name,
      bytes: zip.sizes.get(entry),
    })),
};
const ZSTD = {
  unpack: unpackZstd,
  listMedia: (bytes) => decodeMediaList(bytes).map((file, at) => ({ ...file, entry: `${at}` })),
};

async function findDatabase(zip) {
  const generation = DATABASES.findLastIndex((name) => zip.sizes.has(name)) + 1;
  const { version = generation } = zip.sizes.has('meta')
    ? decodeMeta(await unpackPlain(zip, 'meta', LIMITS.importBytes))
    : {};
  if (version > DATABASES.length) throw new Refusal('packageTooNew');
  if (version > generation) throw new Refusal('fileDamaged');
  return { name: DATABASES[generation - 1], format: generation === 3 ? ZSTD : PLAIN };
}

/** The pictures that the app can show and the package does hold, by file name. */
async function listPictures(zip, { unpack, listMedia }) {
  const pictures = new Map();
  if (!zip.sizes.get('media')) return pictures;
  const list = await unpack(zip, 'media', LIMITS.importBytes);
  for (const { entry, name, bytes } of listMedia(list, zip)) {
    const mimeType = mimeTypeOfName(name);
    const fits = zip.sizes.has(entry) && bytes > 0 && bytes <= LIMITS.imageBytes;
    if (fits && mimeType?.startsWith('image/')) {
      pictures.set(name.normalize('NFC'), { entry, mimeType });
    }
  }
  return pictures;
}

function openCollection(bytes, openDatabase) {
  if (bytes.length < HEADER_BYTES) throw new Refusal('fileDamaged');
  // These two bytes ask for a write-ahead log, which a database in memory cannot have.
  return openDatabase(bytes.fill(1, 18, 20));
}

/**
 * Reads the notes of an Anki package, and lists its pictures. No media file is unpacked until
 * `openPictures(names)`, which gives a function from one of those names to its bytes.
 */
export async function openPackage(zip, { reopen, openDatabase, now, onStep }) {
  const { name, format } = await orDamaged(() => findDatabase(zip));
  const database = await openCollection(
    await format.unpack(zip, name, LIMITS.unpackedBytes, (share) => onStep(share / 2)),
    openDatabase,
  );
  const collection = await readCollection(database, (share) => onStep((1 + share) / 2)).finally(
    () => database.closeAsync(),
  );
  const { notes, noteTypes } = collection;
  if (notes.length === 0) throw new Refusal('packageEmpty');
  const typeIds = new Set(noteTypes.map(({ id }) => id));
  const isDecoy = notes.length === 1 && DECOY.test(notes[0].fields[0]);
  if (isDecoy || notes.some(({ typeId }) => !typeIds.has(typeId))) throw new Refusal('fileDamaged');
  const pictures = await orDamaged(() => listPictures(zip, format));

  async function openPictures(names) {
    const entries = new Set(names.map((picture) => pictures.get(picture).entry));
    const media = await reopen((entry) => entries.has(entry));
    return (picture) => format.unpack(media, pictures.get(picture).entry, LIMITS.imageBytes);
  }
  return { kind: 'package', ...collection, now, pictures, openPictures };
}
