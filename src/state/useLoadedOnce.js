import { useEffect, useState } from 'react';
import { currentLibrary } from './library.js';

/** Reads the library when a screen opens, and not again, so that a sync never resets a form. */
export function useLoadedOnce(read) {
  const [firstRead] = useState(() => read);
  const [result, setResult] = useState({ data: undefined, error: null });
  useEffect(() => {
    firstRead(currentLibrary()).then(
      (data) => setResult({ data, error: null }),
      (error) => setResult({ data: undefined, error }),
    );
  }, [firstRead]);
  return result;
}
