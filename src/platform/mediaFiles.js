import { Directory, File, Paths } from 'expo-file-system';

// Worked out at each use and never stored, because iOS moves the app's folder on an update.
const folder = () => new Directory(Paths.document, 'media');
const fileNamed = (name) => new File(folder(), name);

function newFile(name) {
  folder().create({ idempotent: true });
  return fileNamed(name);
}

/** Media files by name. The system copies, sends and fetches them, outside JavaScript. */
export const mediaFiles = {
  /** `source` is what the picker gave: its own copy, in the cache. */
  keep: (name, source) => new File(source).move(newFile(name)),

  async write(name, bytes) {
    const file = newFile(name);
    file.create();
    file.write(bytes);
  },

  read: (name) => fileNamed(name).bytes(),

  open: async (name) => ({ uri: fileNamed(name).uri, close() {} }),

  list: async () => (folder().exists ? folder().list() : []).map((file) => file.name),

  async remove(names) {
    for (const file of names.map(fileNamed)) if (file.exists) file.delete();
  },

  /** Gives the reply's `{ status, body }`. */
  upload: (name, url, request) => fileNamed(name).upload(url, { ...request, httpMethod: 'PUT' }),

  /** Gives the number of bytes saved. */
  download: async (name, url, request) =>
    (await File.downloadFileAsync(url, newFile(name), request)).size,
};
