import { useCallback, useState } from 'react';
import { suggestedTitle } from '../../rules/deck/deckNames.js';
import { collectionContent, validate } from '../../rules/validation.js';
import { requireAccess, usePlanAction } from '../plans/access.js';
import { fieldMessage } from '../ui/errorMessage.js';
import { currentLibrary } from '../library/library.js';
import { useDeckReading } from './useDeckReading.js';
import { useDeckSource } from './useDeckSource.js';
import { useLoadedOnce } from '../library/useLoadedOnce.js';

const GUESS_ALL = {};

async function readTarget(library, collectionId) {
  if (!collectionId) return {};
  const last = await library.items.last(collectionId);
  return {
    keys: await library.items.keys(collectionId),
    languages: last ? { promptLang: last.promptLang, answerLang: last.answerLang } : undefined,
  };
}

/** An import into a collection, or without `collectionId` into a new one. */
export function useImport({ collectionId, defaultTitle, onAdded }) {
  const [settings, setSettings] = useState(GUESS_ALL);
  const [typedTitle, setTypedTitle] = useState(null);
  const [progress, setProgress] = useState(0);
  const resetSettings = useCallback(() => setSettings(GUESS_ALL), []);

  const target = useLoadedOnce((library) => readTarget(library, collectionId));
  const source = useDeckSource(resetSettings);
  const { deck, error, isReading } = useDeckReading(source.text, settings, target.data);

  const title = typedTitle ?? (suggestedTitle(deck?.title, source.file?.name) || defaultTitle);
  const titleError = validate(collectionContent, { title }).errors?.title;

  const adding = usePlanAction(
    async () => {
      setProgress(0);
      await requireAccess('Import', { collectionId });
      const into = collectionId ? { collectionId } : { collection: { title } };
      return currentLibrary().items.addMany(into, deck.items, { onProgress: setProgress });
    },
    { onDone: (id) => onAdded(id, deck.items.length) },
  );

  return {
    source,
    deck,
    isReading,
    readError: error ?? target.error,
    isFileEmpty: source.file !== null && !source.decodeError && !/\S/.test(source.text),
    foundNoPairs: deck?.items.length === 0 && deck.duplicates.length === 0,
    settings,
    setSettings,
    resetSettings: settings === GUESS_ALL ? undefined : resetSettings,
    titleField: { value: title, error: fieldMessage(titleError), onChangeText: setTypedTitle },
    canAdd: !isReading && deck?.items.length > 0 && !titleError,
    adding,
    progress,
  };
}
