import { searchKey } from '../text.js';

// Tag, English name, native name, the word said for a gap, and other names that people use.
const TABLE = [
  ['en', 'English', 'English', 'blank', 'Inglese', 'Inglés', 'Anglais', 'Englisch'],
  ['it', 'Italian', 'Italiano', 'spazio', 'Italien', 'Italienisch'],
  ['es', 'Spanish', 'Español', 'espacio', 'Castellano', 'Spagnolo', 'Espagnol', 'Spanisch'],
  ['fr', 'French', 'Français', 'blanc', 'Francese', 'Francés', 'Französisch'],
  ['de', 'German', 'Deutsch', 'Lücke', 'Tedesco', 'Alemán', 'Allemand'],
  ['af', 'Afrikaans', 'Afrikaans', 'spasie'],
  ['ar', 'Arabic', 'العربية', 'فراغ'],
  ['bn', 'Bengali', 'বাংলা', 'শূন্যস্থান', 'Bangla'],
  ['bg', 'Bulgarian', 'Български', 'празно'],
  ['ca', 'Catalan', 'Català', 'espai'],
  ['zh-CN', 'Chinese (Mandarin)', '中文（普通话）', '空格', 'Chinese', 'Mandarin', '中文', '汉语'],
  ['zh-TW', 'Chinese (Taiwan)', '中文（國語）', undefined, 'Taiwanese Mandarin'],
  ['zh-HK', 'Chinese (Cantonese)', '粵語', undefined, 'Cantonese', '廣東話'],
  ['hr', 'Croatian', 'Hrvatski', 'praznina'],
  ['cs', 'Czech', 'Čeština', 'mezera'],
  ['da', 'Danish', 'Dansk', 'blank'],
  ['nl', 'Dutch', 'Nederlands', 'puntjes'],
  ['nl-BE', 'Dutch (Belgium)', 'Vlaams', undefined, 'Flemish'],
  ['en-AU', 'English (Australia)', 'English (Australia)'],
  ['en-IN', 'English (India)', 'English (India)'],
  ['en-GB', 'English (UK)', 'English (UK)', undefined, 'British English'],
  ['en-US', 'English (US)', 'English (US)', undefined, 'American English'],
  ['et', 'Estonian', 'Eesti', 'lünk'],
  ['fil', 'Filipino', 'Filipino', 'patlang', 'Tagalog'],
  ['fi', 'Finnish', 'Suomi', 'aukko'],
  ['fr-CA', 'French (Canada)', 'Français (Canada)'],
  ['fr-FR', 'French (France)', 'Français (France)'],
  ['el', 'Greek', 'Ελληνικά', 'κενό'],
  ['he', 'Hebrew', 'עברית', 'רווח'],
  ['hi', 'Hindi', 'हिन्दी', 'रिक्त स्थान', 'हिंदी'],
  ['hu', 'Hungarian', 'Magyar', 'üres'],
  ['is', 'Icelandic', 'Íslenska', 'eyða'],
  ['id', 'Indonesian', 'Bahasa Indonesia', 'titik-titik'],
  ['ga', 'Irish', 'Gaeilge', 'bearna'],
  ['ja', 'Japanese', '日本語', '空欄'],
  ['ko', 'Korean', '한국어', '빈칸'],
  ['la', 'Latin', 'Latina', 'lacuna'],
  ['lv', 'Latvian', 'Latviešu', 'tukšums'],
  ['lt', 'Lithuanian', 'Lietuvių', 'tarpas'],
  ['ms', 'Malay', 'Bahasa Melayu', 'tempat kosong'],
  ['nb', 'Norwegian', 'Norsk', 'blank', 'Bokmål'],
  ['fa', 'Persian', 'فارسی', 'جای خالی', 'Farsi'],
  ['pl', 'Polish', 'Polski', 'luka'],
  ['pt', 'Portuguese', 'Português', 'lacuna'],
  ['pt-BR', 'Portuguese (Brazil)', 'Português (Brasil)', undefined, 'Brazilian Portuguese'],
  ['pt-PT', 'Portuguese (Portugal)', 'Português (Portugal)'],
  ['ro', 'Romanian', 'Română', 'spațiu'],
  ['ru', 'Russian', 'Русский', 'пропуск'],
  ['sr', 'Serbian', 'Српски', 'празнина'],
  ['sk', 'Slovak', 'Slovenčina', 'medzera'],
  ['sl', 'Slovenian', 'Slovenščina', 'praznina', 'Slovene'],
  ['es-MX', 'Spanish (Mexico)', 'Español (México)', undefined, 'Latin American Spanish'],
  ['es-ES', 'Spanish (Spain)', 'Español (España)'],
  ['sw', 'Swahili', 'Kiswahili', 'pengo'],
  ['sv', 'Swedish', 'Svenska', 'lucka'],
  ['ta', 'Tamil', 'தமிழ்', 'கோடிட்ட இடம்'],
  ['te', 'Telugu', 'తెలుగు', 'ఖాళీ'],
  ['th', 'Thai', 'ไทย', 'ช่องว่าง'],
  ['tr', 'Turkish', 'Türkçe', 'boşluk'],
  ['uk', 'Ukrainian', 'Українська', 'пропуск'],
  ['ur', 'Urdu', 'اردو', 'خالی جگہ'],
  ['vi', 'Vietnamese', 'Tiếng Việt', 'chỗ trống'],
  ['cy', 'Welsh', 'Cymraeg', 'bwlch'],
];

const ENTRIES = TABLE.map(([tag, name, nativeName, gapWord, ...otherNames]) => ({
  language: { tag, name, nativeName },
  gapWord,
  keys: [name, nativeName, ...otherNames].map(searchKey),
}));

export const LANGUAGES = ENTRIES.map((entry) => entry.language);

export const baseLanguage = (tag) => tag.split('-')[0];
const withTag = (tag) => ENTRIES.find(({ language }) => language.tag === tag);
const withBaseOf = (tag) =>
  ENTRIES.find(({ language }) => baseLanguage(language.tag) === baseLanguage(tag));

/** Matches English names, native names and tags. Names that start with the query come first. */
export function searchLanguages(query) {
  const wanted = searchKey(query);
  const leading = ENTRIES.filter(({ keys }) => keys.some((key) => key.startsWith(wanted)));
  const others = ENTRIES.filter(
    ({ keys, language }) =>
      language.tag.toLowerCase() === wanted || keys.some((key) => key.includes(wanted)),
  );
  return [...new Set([...leading, ...others])].map((entry) => entry.language);
}

/** A tag that is not listed is named after its language, or else after itself. */
export function describeLanguage(tag) {
  const listed = withTag(tag);
  if (listed) return listed.language;
  const base = withTag(baseLanguage(tag))?.language;
  if (!base) return { tag, name: tag, nativeName: tag };
  const form = tag.slice(base.tag.length + 1);
  return { tag, name: `${base.name} (${form})`, nativeName: `${base.nativeName} (${form})` };
}

/** The tag for a name such as "Italian" or "italiano". Tags are not names: "ID" is no language. */
export function languageNamed(text) {
  const wanted = searchKey(text);
  return ENTRIES.find(({ keys }) => keys.includes(wanted))?.language.tag ?? null;
}

/** What is said for the gap in "Io ___ italiano", or null for a language that is not listed. */
export const gapWordIn = (tag) => withBaseOf(tag)?.gapWord ?? null;
