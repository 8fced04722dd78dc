import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { detectLanguage } from '../../rules/speech/detectLanguage.js';
import { baseLanguage } from '../../rules/speech/languages.js';
import { currentLibrary } from '../library/library.js';
import { useLibraryQuery } from '../library/queries.js';
import { useLocks } from '../plans/plan.js';
import { changeSettings, useSettings } from '../ui/settings.js';

const SPOTS = Array(100).fill(0);
const DECLINED = 'declined';
// Loading the detector takes several frames, which one who is only passing through should not feel.
const SETTLE_MS = 800;

const lastCheckOf = (id) => useSettings.getState().languageChecks[id];
const saveCheck = (id, check) =>
  changeSettings({ languageChecks: { ...useSettings.getState().languageChecks, [id]: check } });

const englishTexts = (items, side) =>
  items.filter((item) => baseLanguage(item[`${side}Lang`]) === 'en').map((item) => item[side]);

/** The `{ promptLang?, answerLang? }` of the sides that are set to English and plainly are not. */
async function findMislabelled(library, id) {
  const { sample } = await library.study.resolveWithSample(id, [], { spots: SPOTS });
  const sides = ['prompt', 'answer'].map((side) => ({ side, texts: englishTexts(sample, side) }));
  const check = sides.map(({ texts }) => texts.length).join();
  if (lastCheckOf(id) === check) return null;

  const found = await Promise.all(
    sides
      .filter(({ texts }) => texts.length > 0)
      .map(async ({ side, texts }) => ({ side, ...(await detectLanguage(texts)) })),
  );
  if (found.every(({ tag, isSure }) => isSure && tag === 'en')) saveCheck(id, check);
  const wrong = found.filter(({ tag, isSure }) => isSure && tag !== 'en');
  if (wrong.length === 0) return null;
  return Object.fromEntries(wrong.map(({ side, tag }) => [`${side}Lang`, tag]));
}

function useHasSettled() {
  const isFocused = useIsFocused();
  const [hasSettled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(isFocused), isFocused ? SETTLE_MS : 0);
    return () => clearTimeout(timer);
  }, [isFocused]);
  return hasSettled;
}

/** The `languages` to put in place of English, if any, and the two answers to that offer. */
export function useLanguageOffer(collection) {
  const { id, source } = collection;
  const isLocked = useLocks()({ action: 'edit', collection });
  const isDeclined = useSettings((settings) => settings.languageChecks[id] === DECLINED);
  const isWanted = source === 'own' && !isLocked && !isDeclined;
  const { data } = useLibraryQuery(['mislabelled', id], (library) => findMislabelled(library, id), {
    enabled: useHasSettled() && isWanted,
  });
  return {
    languages: isWanted ? data : null,
    accept: () => currentLibrary().items.setLanguages(id, data, { inPlaceOf: 'en' }),
    decline: () => saveCheck(id, DECLINED),
  };
}
