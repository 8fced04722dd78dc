/** An item as it is asked: two sides, each with its own text, language and media. */
export function sidesOf(item, reverse = false) {
  const media = item.mediaId ? { id: item.mediaId, type: item.mediaType } : null;
  const front = { text: item.prompt, lang: item.promptLang, sayAs: item.promptSayAs, media };
  const back = { text: item.answer, lang: item.answerLang, sayAs: item.answerSayAs, media: null };
  return reverse ? { prompt: back, answer: front } : { prompt: front, answer: back };
}
