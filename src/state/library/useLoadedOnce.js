import { useEffect, useState } from 'react';
import { currentLibrary } from './library.js';

const LOADING = { data: undefined, error: null };

/** Reads the library when a screen opens, and then only on `retry`, so that a sync never resets a form. */
export function useLoadedOnce(read) {
  const [attempt, setAttempt] = useState({ read });
  const [result, setResult] = useState(LOADING);
  useEffect(() => {
    attempt.read(currentLibrary()).then(
      (data) => setResult({ data, error: null }),
      (error) => setResult({ data: undefined, error }),
    );
  }, [attempt]);

  function retry() {
    setResult(LOADING);
    setAttempt({ read });
  }
  return { ...result, retry };
}
