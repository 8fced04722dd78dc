import { useEffect } from 'react';
import { create } from 'zustand';
import { Unavailable } from '../components/Unavailable.js';
import { loadZod } from '../platform/zod';

const useLaterScreens = create(() => ({ screens: null, error: null }));

/** Call it once the library is open, which these screens take for granted. */
export async function loadLaterScreens() {
  try {
    const [{ LATER_SCREENS }] = await Promise.all([import('./laterScreens.js'), loadZod()]);
    useLaterScreens.setState({ screens: LATER_SCREENS, error: null });
  } catch (error) {
    useLaterScreens.setState({ error });
  }
}

/** A screen of laterScreens.js, with `Waiting` in its place until that script has arrived. */
export function later(name, Waiting = Unavailable) {
  return function LaterScreen(props) {
    const { screens, error } = useLaterScreens();
    useEffect(() => {
      if (useLaterScreens.getState().error) loadLaterScreens();
    }, []);
    const Loaded = screens?.[name]()[name];
    return Loaded ? <Loaded {...props} /> : <Waiting error={error} onRetry={loadLaterScreens} />;
  };
}
