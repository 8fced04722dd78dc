/** An item as it is asked: two sides, each with its own text, language and media. */
export function sidesOf(item, reverse = false) {
  const media = item.mediaId ? { id: item.mediaId, type: item.mediaType } : null;
  const [onFront, onBack] = item.mediaSide === 'answer' ? [null, media] : [media, null];
  const front = {
    text: item.prompt,
    lang: item.promptLang,
    sayAs: item.promptSayAs,
    media: onFront,
  };
  const back = { text: item.answer, lang: item.answerLang, sayAs: item.answerSayAs, media: onBack };
  return reverse ? { prompt: back, answer: front } : { prompt: front, answer: back };
}

/** A choice mode's card never turns, so after a miss it takes on the answer's picture or video. */
export const missedCard = ({ prompt, answer }) =>
  answer.media ? { ...prompt, media: answer.media } : prompt;
