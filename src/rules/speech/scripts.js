// Ranges for character classes.
export const HAN = '\\u3005-\\u3007\\u3400-\\u9fff\\uf900-\\ufaff';
export const KANA = '\\u3041-\\u30fa\\u30fc-\\u30ff';
export const LATIN = 'A-Za-zÀ-ÖØ-öø-ɏḀ-ỿ';

const script = (letters, languages) => ({
  letters: new RegExp(letters),
  languages: languages.split(' '),
});

/** Each script's languages, the likeliest first. A lone Greek letter is maths, not Greek. */
export const SCRIPTS = [
  script('[\\uac00-\\ud7af]', 'ko'),
  script(`[${HAN}${KANA}]`, 'zh-CN zh-TW zh-HK ja'),
  script('[\\u0400-\\u04ff]', 'ru uk bg sr'),
  script('[\\u0370-\\u03ff\\u1f00-\\u1fff]{3}', 'el'),
  script('[\\u0590-\\u05ff]', 'he'),
  script('[\\u0600-\\u06ff]', 'ar fa ur'),
  script('[\\u0900-\\u097f]', 'hi'),
  script('[\\u0980-\\u09ff]', 'bn'),
  script('[\\u0b80-\\u0bff]', 'ta'),
  script('[\\u0c00-\\u0c7f]', 'te'),
  script('[\\u0e00-\\u0e7f]', 'th'),
  script(
    `[${LATIN}]`,
    'en it es fr de pt la af ca cs cy da et fi fil ga hr hu id is lt lv ms nb nl pl ro sk sl sr sv sw tr vi',
  ),
];
