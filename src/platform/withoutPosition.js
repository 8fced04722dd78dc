import { File } from 'expo-file-system';
import { fitPhoto, mayTellPosition, PHOTO_QUALITY, redrawnTypeOf } from '../rules/pictures.js';
import { redrawPicture } from './redrawPicture';

/** A picked image, in a form that cannot tell where it was taken. */
export async function withoutPosition(picked) {
  const copy = new File(picked.source);
  if (!mayTellPosition(await copy.bytes(), picked.mimeType)) return picked;
  const mimeType = redrawnTypeOf(picked.mimeType);
  const saveOptions = { format: mimeType.split('/')[1], compress: PHOTO_QUALITY };
  const { uri } = await redrawPicture(picked.source, fitPhoto, saveOptions);
  return { source: uri, mimeType, bytes: new File(uri).size };
}
