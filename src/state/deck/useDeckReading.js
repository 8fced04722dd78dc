import { useEffect, useMemo, useState } from 'react';
import { readDeckInSteps } from '../../rules/deck/readDeck.js';

const SLICE_MS = 12;

/** Reads in slices of about a frame. While `isReading`, `deck` is the one read before. */
export function useDeckReading(text, settings, collection) {
  const request = useMemo(
    () => (collection && /\S/.test(text) ? [text, settings, collection] : null),
    [text, settings, collection],
  );
  const [outcome, setOutcome] = useState({ request: null });

  useEffect(() => {
    if (!request) return undefined;
    const steps = readDeckInSteps(...request);
    let timer = setTimeout(readSlice);
    function readSlice() {
      try {
        const until = performance.now() + SLICE_MS;
        let step = steps.next();
        while (!step.done && performance.now() < until) step = steps.next();
        if (step.done) setOutcome({ request, deck: step.value });
        else timer = setTimeout(readSlice);
      } catch (error) {
        setOutcome({ request, error });
      }
    }
    return () => {
      clearTimeout(timer);
    };
  }, [request]);

  if (!request) {
    if (outcome.request) setOutcome({ request: null });
    return { isReading: false };
  }
  return { deck: outcome.deck, error: outcome.error, isReading: outcome.request !== request };
}
