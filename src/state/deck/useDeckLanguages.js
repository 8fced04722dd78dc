import { useEffect, useMemo, useState } from 'react';
import { guessLanguages } from '../../rules/deck/deckLanguages.js';

const DETECTOR_WAIT_MS = 10_000;

const noDetector = () => Promise.reject(new Error('The detector did not arrive'));

/**
 * The languages `guessed` for a deck, which are undefined until the first guess is in. The preview
 * does not wait for the detector to load. Saving does, for a while, by `awaitLanguages`.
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

  function awaitLanguages(signal) {
    let timer;
    const withoutDetector = new Promise((giveUp) => {
      timer = setTimeout(giveUp, DETECTOR_WAIT_MS);
      signal.addEventListener('abort', giveUp);
    }).then(() => guessLanguages(deck.items, usual, noDetector));
    return Promise.race([guessing, withoutDetector]).finally(() => clearTimeout(timer));
  }
  return { guessed, awaitLanguages };
}
