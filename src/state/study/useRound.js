import { useEffect, useMemo } from 'react';
import { createStore } from 'zustand/vanilla';
import { randomIndex } from '../../rules/random.js';
import { startRound, step } from '../../rules/arcade/round.js';
import { speaker } from '../speech/speech.js';

const newRound = (game, question) =>
  createStore(() => startRound(game, question, randomIndex(2 ** 32, Math.random)));

function runRound(game, round, session) {
  let frame;
  let lastTime = null;

  function onFrame(time) {
    const seconds = (time - (lastTime ?? time)) / 1000;
    const isSpeaking = speaker.store.getState().speakingKey !== null;
    lastTime = time;
    round.setState((before) => step(game, before, seconds, { isSpeaking }));
    const { result } = round.getState();
    if (result) session[result.move](result.index);
    else frame = requestAnimationFrame(onFrame);
  }

  if (round.getState().elapsed > 0) round.setState(game.resume);
  frame = requestAnimationFrame(onFrame);
  return () => cancelAnimationFrame(frame);
}

/**
 * Plays a round of `game` for each question, and hands its result to the session. `round` is a
 * store, so that only what moves is drawn again on each frame. `act(rule, ...values)` plays input.
 */
export function useRound(game, { session, state }) {
  const { question, phase, paused } = state;
  const round = useMemo(() => newRound(game, question), [game, question]);
  const isRunning = phase === 'asking' && !paused;

  useEffect(
    () => (isRunning ? runRound(game, round, session) : undefined),
    [game, round, session, isRunning],
  );

  function act(rule, ...values) {
    if (isRunning) round.setState((before) => rule(before, ...values));
  }

  return { round, act, isRunning };
}
