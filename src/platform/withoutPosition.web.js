import { fitPhoto, mayTellPosition, PHOTO_QUALITY, redrawnTypeOf } from '../rules/pictures.js';
import { redrawPicture } from './redrawPicture';

export async function withoutPosition(picked) {
  const content = new Uint8Array(await picked.source.arrayBuffer());
  if (!mayTellPosition(content, picked.mimeType)) return picked;
  const uri = URL.createObjectURL(picked.source);
  const canvas = await redrawPicture(uri, fitPhoto).finally(() => URL.revokeObjectURL(uri));
  const blob = await new Promise((resolve) =>
    canvas.toBlob(resolve, redrawnTypeOf(picked.mimeType), PHOTO_QUALITY),
  );
  // Safari gives PNG when asked for WebP.
  return { source: blob, mimeType: blob.type, bytes: blob.size };
}
