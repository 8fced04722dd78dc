function sharedLength(paths) {
  const [first = []] = paths;
  const length = first.findIndex((name, level) => paths.some((path) => path[level] !== name));
  return length < 0 ? first.length : length;
}

/**
 * The deck that holds all the notes gives the `title`. `tagsOf(deckId)` names each deck below that
 * one on the way to a card, so that `Italian::Unit 1::Verbs` can give `Unit 1` and `Verbs`.
 */
export function deckTags({ decks, notes }) {
  const usedIds = new Set(notes.flatMap(({ cards }) => cards.map((card) => card.deckId)));
  const paths = [...usedIds].filter((id) => decks.has(id)).map((id) => decks.get(id));
  const shared = sharedLength(paths);
  const title = paths[0]?.[shared - 1] ?? '';
  return {
    title: title === 'Default' ? '' : title,
    tagsOf: (deckId) => decks.get(deckId)?.slice(shared) ?? [],
  };
}
