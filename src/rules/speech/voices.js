// Engines report tags that are not well formed, such as "en_us" and "zh_CN_#Hans".
const TAG = /^([a-z]{2,3})(?:-(yue|cmn))?(?:-[a-z]{4})?(?:-([a-z]{2}|\d{3}))?(?:-|$)/;
const ALSO_KNOWN_AS = { iw: 'he', in: 'id', no: 'nb', tl: 'fil', cmn: 'zh' };
const CANTONESE_REGIONS = ['hk', 'mo'];
// Elsewhere the usual region repeats the language, as in it-IT.
const USUAL_REGIONS = { en: 'us', pt: 'br', zh: 'cn', sv: 'se' };

const NOVELTY = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;
// Apple's premium voices are reported as "Default", so only the identifier tells.
const HIGH_QUALITY = /\.(premium|enhanced)\./;
// eSpeak lists every language a hundred times over, as "Italian+Whisper" and so on.
const VARIANT = /\S\+\S/;

/** Gives `{ language, region }` in lower case. Cantonese is `yue` and Mandarin is `zh`. */
export function readTag(tag) {
  const plain = tag.toLowerCase().replace(/_/g, '-');
  const [, first = plain, extended, region = null] = TAG.exec(plain) ?? [];
  const named = extended ?? first;
  if (named === 'zh' && CANTONESE_REGIONS.includes(region)) return { language: 'yue', region };
  return { language: ALSO_KNOWN_AS[named] ?? named, region };
}

/** Groups expo-speech's voices by language, so that no later step reads the whole list. */
export function groupVoices(listed) {
  const tagsRead = new Map();
  const seen = new Set();
  const groups = new Map();
  for (const { identifier: id, name, language: tag, quality, localService, isDefault } of listed) {
    if (!id || !tag || seen.has(id)) continue;
    seen.add(id);
    if (!tagsRead.has(tag)) tagsRead.set(tag, readTag(tag));
    const { language, region } = tagsRead.get(tag);
    if (!groups.has(language)) groups.set(language, []);
    groups.get(language).push({
      id,
      name: name || id,
      tag: tag.replace(/_/g, '-').replace(/-#.*/, ''),
      region,
      enhanced: quality === 'Enhanced' || HIGH_QUALITY.test(id),
      network: localService === false || id.endsWith('-network'),
      novelty: NOVELTY.test(id) || VARIANT.test(id),
      isDefault: Boolean(isDefault),
    });
  }
  return groups;
}

/** A voice with no region is the language's homeland form, which is no help to Latin America. */
function soundsLike(voiceRegion, { language, region }) {
  if (voiceRegion === region) return true;
  if (language === 'es' && region !== 'es') return voiceRegion !== null && voiceRegion !== 'es';
  return voiceRegion === null;
}

/** The voices of a tag's language, best first. `deviceTag` settles which English "en" means. */
export function rankVoices(groups, tag, deviceTag = '') {
  const { language, region } = readTag(tag);
  const device = readTag(deviceTag);
  const merits = [
    (voice) => !voice.network,
    (voice) => !voice.novelty,
    (voice) => voice.region === region,
    (voice) => region !== null && soundsLike(voice.region, { language, region }),
    (voice) => voice.enhanced,
    (voice) => device.language === language && voice.region === device.region,
    (voice) => voice.region === (USUAL_REGIONS[language] ?? language),
    (voice) => voice.isDefault,
    (voice) => voice.tag.split('-').length <= 2,
  ];
  const scoreOf = (voice) => merits.reduce((score, has) => score * 2 + Number(has(voice)), 0);
  return (groups.get(language) ?? [])
    .map((voice) => ({ voice, score: scoreOf(voice) }))
    .sort((a, b) => b.score - a.score)
    .map(({ voice }) => voice);
}

/**
 * The voice to read `tag` with, out of its ranked and usable voices, or null. `picks` maps tags to
 * voice ids. A pick for plain English does not override an item that asks for British English.
 */
export function chooseVoice(ranked, tag, picks) {
  const pickFor = (picked) => picks[picked] && ranked.find((voice) => voice.id === picks[picked]);
  const own = pickFor(tag);
  if (own) return own;
  const [best = null] = ranked;
  const general = pickFor(tag.split('-')[0]);
  const { region } = readTag(tag);
  return general && (general.region === region || best.region !== region) ? general : best;
}
