/**
 * Of the `paths` of some Anki decks, the innermost deck that holds them all is the `title`.
 * `tagsOf(path)` names the decks below that one, so `Italian::Unit 1::Verbs` can give two tags.
 */
export function subdecks(paths) {
  const [first = []] = paths;
  const differsAt = first.findIndex((name, level) => paths.some((path) => path[level] !== name));
  const shared = differsAt < 0 ? first.length : differsAt;
  const title = first[shared - 1] ?? '';
  return { title: title === 'Default' ? '' : title, tagsOf: (path) => path.slice(shared) };
}
