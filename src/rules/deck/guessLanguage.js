export const KANA = /[\u3041-\u30ff]/;

// Each script's likeliest language comes first. Kana precede Han, which Japanese also uses.
const SCRIPTS = [
  [KANA, 'ja'],
  [/[\uac00-\ud7af]/, 'ko'],
  [/[\u4e00-\u9fff]/, 'zh-CN', 'zh-TW', 'zh-HK', 'ja'],
  [/[іїєґ]/, 'uk'],
  [/[\u0400-\u04ff]/, 'ru', 'uk', 'bg', 'sr'],
  [/[\u0370-\u03ff]{3}/, 'el'],
  [/[\u0590-\u05ff]/, 'he'],
  [/[\u0600-\u06ff]/, 'ar', 'fa', 'ur'],
  [/[\u0900-\u097f]/, 'hi'],
  [/[\u0980-\u09ff]/, 'bn'],
  [/[\u0b80-\u0bff]/, 'ta'],
  [/[\u0c00-\u0c7f]/, 'te'],
  [/[\u0e00-\u0e7f]/, 'th'],
];

const languagesOf = (texts) =>
  SCRIPTS.find(([letters]) => texts.some((text) => letters.test(text)))?.slice(1);

/** `usual` stands unless most of the texts are in a script that it is not written in. */
export function guessLanguage(texts, usual) {
  const notLatin = texts.filter((text) => languagesOf([text]));
  if (notLatin.length <= texts.length / 2) return usual;
  const languages = languagesOf(notLatin);
  return languages.includes(usual) ? usual : languages[0];
}
