import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/**
 * Gives `{ name, bytes }`, or null if the user backs out. `checkSize` may throw before anything is
 * read. Every type is offered, since Android's providers disagree on that of a CSV file.
 */
export async function pickFile(checkSize) {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const [{ name, uri }] = assets;
  const copy = new File(uri);
  try {
    checkSize(copy.size);
    return { name, bytes: await copy.bytes() };
  } finally {
    if (copy.exists) copy.delete();
  }
}
