import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

/**
 * Gives `{ name, size, read(offset, length), close() }`, or null if the user backs out. Every type
 * is offered, since Android's providers disagree on that of a CSV file and know none for Anki's.
 */
export async function pickFile() {
  // A provider's own stream, such as a cloud drive's, cannot be read out of order.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const [{ name, uri }] = assets;
  const copy = new File(uri);
  // `File.slice` would load the whole file.
  const handle = copy.open(FileMode.ReadOnly);
  return {
    name,
    size: copy.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      if (copy.exists) copy.delete();
    },
  };
}
