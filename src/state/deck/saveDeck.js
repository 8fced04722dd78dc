import { withLanguages } from '../../rules/deck/deckLanguages.js';
import { writesOf } from '../../rules/deck/planImport.js';

/** Saves the `plan` for a deck, all or nothing, and gives the id of the collection it went `into`. */
export async function saveDeck(library, { into, plan, languages }, { signal, onProgress }) {
  const { added, changed, removed } = writesOf(plan);
  const contents = added.map((item) => withLanguages(item, languages));
  return library.items.addMany(into, contents, { changed, removed, signal, onProgress });
}
