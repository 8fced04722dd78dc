import { useCallback, useMemo, useState } from 'react';
import { suggestedTitle } from '../../rules/deck/deckNames.js';
import { planImport } from '../../rules/deck/planImport.js';
import { tooManyRows } from '../../rules/deck/rows.js';
import { collectionContent, validate } from '../../rules/validation.js';
import { useLoadedOnce } from '../library/useLoadedOnce.js';
import { fieldMessage } from '../ui/errorMessage.js';
import { useDeckLanguages } from './useDeckLanguages.js';
import { useDeckReading } from './useDeckReading.js';
import { useDeckSaving } from './useDeckSaving.js';
import { useDeckSource } from './useDeckSource.js';

const GUESS_ALL = {};

/**
 * An import into a collection, or without `collectionId` into a new one. `settings` say how the
 * source is read, and `choices` what becomes of the items that are there already.
 */
export function useImport({ collectionId, defaultTitle, onSaved }) {
  const [settings, setSettings] = useState(GUESS_ALL);
  const [choices, setChoices] = useState(GUESS_ALL);
  const [typedTitle, setTypedTitle] = useState(null);
  const guessAfresh = useCallback(() => {
    setSettings(GUESS_ALL);
    setChoices(GUESS_ALL);
  }, []);

  const existing = useLoadedOnce(async ({ items }) =>
    collectionId ? items.list(collectionId) : [],
  );
  const input = useDeckSource(guessAfresh);
  const { deck, ...reading } = useDeckReading(input.source, settings, existing.data);
  const { guessed, awaitLanguages } = useDeckLanguages(deck, existing.data?.at(-1));
  const plan = useMemo(() => deck && planImport(deck.match, choices), [deck, choices]);

  const title = typedTitle ?? (suggestedTitle(deck?.title, input.file?.name) || defaultTitle);
  const titleError = !collectionId && validate(collectionContent, { title }).errors?.title;
  const into = collectionId ? { collectionId } : { collection: { title } };
  const saving = useDeckSaving({ into, deck, plan, awaitLanguages }, ({ id, languages }) =>
    onSaved({ id, plan, unseenGuesses: guessed ? [] : Object.values(languages) }),
  );

  return {
    input,
    deck,
    plan,
    guessedLanguages: guessed,
    reading,
    error: reading.error ?? existing.error ?? (plan?.fits === false ? tooManyRows() : null),
    settings,
    setSettings,
    resetSettings: settings === GUESS_ALL ? undefined : guessAfresh,
    choices,
    setChoices,
    titleField: { value: title, error: fieldMessage(titleError), onChangeText: setTypedTitle },
    canSave: Boolean(plan) && !reading.isReading && !plan.isEmpty && plan.fits && !titleError,
    saving,
  };
}
