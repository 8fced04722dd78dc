import { useDeferredValue, useEffect } from 'react';
import { watchConnection } from '../state/account/connection.js';
import { useNewDay } from '../state/study/newDay.js';
import { useStartUp } from '../state/ui/startUp.js';
import { loadLaterScreens } from './later.js';

/** Starts whatever the first screen can do without, once that screen has its figures. */
function BackgroundWork() {
  const isReady = useStartUp(({ status }) => status === 'ready');
  useNewDay();
  useEffect(() => {
    if (!isReady) return undefined;
    const timer = setTimeout(() => {
      watchConnection();
      loadLaterScreens();
    });
    return () => clearTimeout(timer);
  }, [isReady]);
  return null;
}

/** Draws its children in slices, between which the database opens and reads what Home will show. */
export function FirstScreen({ children }) {
  if (!useDeferredValue(true, false)) return null;
  return (
    <>
      {children}
      <BackgroundWork />
    </>
  );
}
