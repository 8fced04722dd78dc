import { useEffect, useMemo, useState } from 'react';
import { readDeck } from '../../rules/deck/readDeck.js';
import { pacer } from './pacer.js';

/** While `isReading`, `deck` is the one read before, and a long reading has a `progress`. */
export function useDeckReading(source, settings, existing) {
  const request = useMemo(
    () => (source && existing ? { source, settings, existing } : null),
    [source, settings, existing],
  );
  const [outcome, setOutcome] = useState({ request: null });
  const [reached, setReached] = useState({ request: null });

  useEffect(() => {
    if (!request) return undefined;
    const reading = new AbortController();
    const { signal } = reading;
    const onStep = pacer({ signal, onProgress: (share) => setReached({ request, share }) });
    const settle = (result) => signal.aborted || setOutcome({ request, ...result });
    readDeck(request.source, request.settings, { existing: request.existing, onStep }).then(
      (deck) => settle({ deck: { ...deck, source: request.source } }),
      (error) => settle({ error }),
    );
    return () => reading.abort();
  }, [request]);

  if (!request) {
    if (outcome.request) setOutcome({ request: null });
    return { isReading: false };
  }
  const isReading = outcome.request !== request;
  const progress = isReading && reached.request === request ? reached.share : undefined;
  return { deck: outcome.deck, error: isReading ? undefined : outcome.error, isReading, progress };
}
