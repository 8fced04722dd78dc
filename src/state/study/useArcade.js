import { useEffect, useState } from 'react';
import { useScreenAwake } from '../../platform/keepAwake.js';
import { useKeys } from '../ui/useKeys.js';
import { useRound } from './useRound.js';

// A player is still pressing Space when a round is lost, and would skip past the right answer.
const MISS_DELAY_MS = 700;

function useSettledMiss(outcome) {
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    if (!outcome || outcome.correct) return undefined;
    const timer = setTimeout(() => setSettled(outcome), MISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [outcome]);
  return settled === outcome ? settled : null;
}

/** An arcade game's rounds, with the player's own pause, and a `miss` once it is time to show it. */
export function useArcade(game, { session, state }) {
  const [isHeld, setIsHeld] = useState(false);
  const miss = useSettledMiss(state.outcome);
  const togglePause = () => setIsHeld(!isHeld && !state.outcome);
  useEffect(() => session.setPaused(isHeld, 'player'), [session, isHeld]);
  useScreenAwake(!isHeld);
  useKeys({ p: togglePause });
  return { ...useRound(game, { session, state }), miss, isHeld, togglePause };
}
