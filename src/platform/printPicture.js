import { File } from 'expo-file-system';
import { redrawPicture } from './redrawPicture';

/**
 * A picture as a `data:` address, at the size that `fit({ width, height })` gives. The view that
 * makes the PDF cannot read the app's files.
 */
export async function printPicture(uri, fit) {
  // JPEG would turn a clear background black.
  const format = uri.endsWith('.jpg') ? 'jpeg' : 'png';
  const saved = await redrawPicture(uri, fit, { format, compress: 0.8, base64: true });
  new File(saved.uri).delete();
  return `data:image/${format};base64,${saved.base64}`;
}
