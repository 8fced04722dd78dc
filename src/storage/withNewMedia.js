/**
 * Stores each `{ id, mimeType, read }` of `list`, and then gives `work()`, which saves the items
 * that use them. If that fails, or `onStep(shareDone)` throws, the upkeep tidies the files away.
 */
export async function withNewMedia({ library, store, files }, list, onStep, work) {
  const media = store.openFor(library.ownerId);
  const releases = list.map(({ id }) => store.hold(id));
  try {
    for (const [index, { id, mimeType, read }] of list.entries()) {
      const content = await read();
      const write = (name) => files.write(name, content, mimeType);
      await media.add({ id, mimeType, bytes: content.length }, write);
      await onStep((index + 1) / list.length);
    }
    return await work();
  } finally {
    releases.forEach((release) => release());
  }
}
