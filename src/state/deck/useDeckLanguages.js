import { useEffect, useMemo, useState } from 'react';
import { guessLanguages } from '../../rules/deck/deckLanguages.js';

/**
 * The languages `guessed` for a deck, which are undefined until the first guess is in. The preview
 * does not wait for the detector to load. Saving does, through the promise `guessing`.
 */
export function useDeckLanguages(deck, usual) {
  const guessing = useMemo(() => deck && guessLanguages(deck.items, usual), [deck, usual]);
  const [guessed, setGuessed] = useState();
  useEffect(() => {
    let isCurrent = true;
    guessing?.then((languages) => isCurrent && setGuessed(languages));
    return () => {
      isCurrent = false;
    };
  }, [guessing]);
  return { guessed, guessing };
}
