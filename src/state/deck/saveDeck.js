import { withLanguages } from '../../rules/deck/deckLanguages.js';
import { writesOf } from '../../rules/deck/planImport.js';
import { pacer } from './pacer.js';
import { withPictures } from './withPictures.js';

// Storing a picture takes about as long as storing this many items.
const PICTURE_WEIGHT = 100;

/** Saves the `plan` for a deck, all or nothing, and gives the id of the collection it went `into`. */
export async function saveDeck(library, { into, source, plan, languages }, { signal, onProgress }) {
  const { added, changed, removed } = writesOf(plan);
  const items = [...added, ...changed];
  const pictures = [...new Set(items.flatMap((item) => item.picture ?? []))];
  const pictureShare = pictures.length / (pictures.length + (items.length + 1) / PICTURE_WEIGHT);
  const onStep = pacer({ signal, onProgress: (share) => onProgress(share * pictureShare) });

  return withPictures(library, source, pictures, onStep, (attach) => {
    const contents = added.map((item) => attach(withLanguages(item, languages)));
    return library.items.addMany(into, contents, {
      changed: changed.map(attach),
      removed,
      signal,
      onProgress: (share) => onProgress(pictureShare + share * (1 - pictureShare)),
    });
  });
}
