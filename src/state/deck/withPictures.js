import { newId } from '../../platform/newId.js';
import { withNewMedia } from '../../storage/withNewMedia.js';
import { deviceOf } from '../media/mediaStore.js';

/**
 * Stores the pictures of a package that have these `names`, and then gives `save(attach)`.
 * `attach(item)` gives an item the stored file of the `picture` that it names.
 */
export async function withPictures(library, source, names, onStep, save) {
  const ids = new Map(names.map((name) => [name, newId()]));
  const attach = (item) =>
    item.picture ? { ...item, mediaType: 'image', mediaId: ids.get(item.picture) } : item;

  const read = names.length > 0 && (await source.openPictures(names));
  const files = names.map((name) => ({
    id: ids.get(name),
    mimeType: source.pictures.get(name).mimeType,
    read: () => read(name),
  }));
  return withNewMedia(deviceOf(library), files, onStep, () => save(attach));
}
