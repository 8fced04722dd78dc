/** The language tags of a library's items, the most used first. It reads every item. */
export async function languagesInUse({ scope: { read, ownerId } }) {
  const pairs = await read((sql) =>
    sql.all(
      `SELECT prompt_lang, answer_lang FROM items WHERE owner_id = ? AND deleted_at IS NULL
      GROUP BY prompt_lang, answer_lang ORDER BY count(*) DESC`,
      [ownerId],
    ),
  );
  return [...new Set(pairs.flatMap((pair) => [pair.prompt_lang, pair.answer_lang]))];
}
