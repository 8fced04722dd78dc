import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { currentLibrary } from '../library/library.js';
import { openSession } from './study.js';

// The work that follows the first screen goes first.
const QUIET_MS = 100;

/** Dealing stores nothing. A round that cannot be dealt is left for a real start to explain. */
async function dealSamples() {
  const collections = await currentLibrary().collections.list();
  const collectionId = collections.find(({ figures }) => figures.itemCount > 0)?.id;
  if (!collectionId) return [];
  const dealt = await Promise.allSettled([
    openSession({ chain: 'today' }),
    ...['flashcards', 'multiple'].map((mode) => openSession({ collectionId, mode })),
  ]);
  return dealt.flatMap(({ value }) => value ?? []);
}

/** Gives a few `sessions` that nobody will play, once after a launch and until `end()`. */
export function useRehearsal() {
  const [sessions, setSessions] = useState(null);
  useFocusEffect(
    useCallback(() => {
      if (sessions) return undefined;
      const timer = setTimeout(async () => {
        const dealt = await dealSamples().catch(() => []);
        startTransition(() => setSessions(dealt));
      }, QUIET_MS);
      return () => clearTimeout(timer);
    }, [sessions]),
  );
  return { sessions: sessions ?? [], end: useCallback(() => setSessions([]), []) };
}
