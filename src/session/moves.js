import { MODES } from '../rules/study/modes.js';
import { inRandomOrder, take } from '../rules/random.js';
import { scoreFor } from '../rules/study/scoring.js';

// Each move takes a session's state and gives the next one, or the same one if it does not apply.

/** `turn` rises with every question shown, so that work begun for an earlier one can tell. */
function show(state, position) {
  return {
    ...state,
    phase: 'asking',
    turn: state.turn + 1,
    position,
    question: state.questions[position],
    face: 'prompt',
    revealed: false,
    outcome: null,
    removedOptions: [],
  };
}

function withAnswers(state, answers) {
  const correct = answers.filter((answer) => answer.correct).length;
  const { lives } = MODES[state.mode];
  return {
    ...state,
    answers,
    correct,
    score: scoreFor(state.mode, correct),
    lives: lives ? lives - (answers.length - correct) : null,
  };
}

export function begin(mode, questions) {
  const { rungs, lifelines } = MODES[mode];
  const state = {
    mode,
    questions,
    length: rungs ?? questions.length,
    turn: 0,
    dismissals: [],
    paused: false,
    lifelines: { fiftyFifty: Boolean(lifelines), skip: Boolean(lifelines) },
  };
  return show(withAnswers(state, []), 0);
}

export function flip(state) {
  if (state.phase !== 'asking' || !MODES[state.mode].selfRated) return state;
  return { ...state, face: state.face === 'prompt' ? 'answer' : 'prompt', revealed: true };
}

/** `kind` is `rated`, `chosen`, `judged`, `timeUp` or `crashed`. */
function answer(state, { kind, correct, chosen = null }) {
  if (state.phase !== 'asking') return state;
  const { question } = state;
  const isRepeat = state.answers.some(
    (earlier) => earlier.movesBox && earlier.question.itemId === question.itemId,
  );
  const outcome = { question, kind, correct, chosen, movesBox: kind !== 'crashed' && !isRepeat };
  const answered = withAnswers(state, [...state.answers, outcome]);
  return { ...answered, phase: 'feedback', revealed: true, outcome };
}

export function next(state) {
  if (state.phase !== 'feedback') return state;
  const isOver = state.answers.length === state.length || state.lives === 0;
  return isOver ? { ...state, phase: 'finished' } : show(state, state.position + 1);
}

export function rate(state, knewIt) {
  if (state.phase !== 'asking' || !state.revealed) return state;
  return next(answer(state, { kind: 'rated', correct: knewIt }));
}

export function choose(state, index) {
  if (!state.question.options?.[index] || state.removedOptions.includes(index)) return state;
  const correct = index === state.question.rightIndex;
  return answer(state, { kind: 'chosen', correct, chosen: index });
}

export function judge(state, saysRight) {
  const correct = saysRight === (state.question.rightIndex === 0);
  return answer(state, { kind: 'judged', correct, chosen: saysRight });
}

export const timeUp = (state) => answer(state, { kind: 'timeUp', correct: false });

/** A crash or a miss in an arcade game says nothing about what the player knows. */
export const crash = (state) => answer(state, { kind: 'crashed', correct: false });

/**
 * Takes the card out of the round. If it is unanswered, `spares` (one question or none) join the end;
 * an answer already given to it stands.
 */
export function drop(state, spares) {
  if (state.phase !== 'asking') return next(state);
  const questions = [...state.questions.filter((each) => each !== state.question), ...spares];
  const shorter = { ...state, questions, length: questions.length };
  const isOver = state.position === questions.length;
  return isOver ? { ...shorter, phase: 'finished' } : show(shorter, state.position);
}

/** Drops the card as `known` or as set `aside`, which Undo can take back. */
export function dismiss(state, kind, spares) {
  if (state.phase === 'finished') return state;
  const { question, position, outcome, length, answers, dismissals } = state;
  const dismissal = { kind, question, position, outcome, length, answerCount: answers.length };
  return drop({ ...state, dismissals: [...dismissals, dismissal] }, spares);
}

/** The dismissal that no answer has followed, if there is one. */
export function latestDismissal({ dismissals, answers }) {
  const last = dismissals.at(-1);
  return last?.answerCount === answers.length ? last : null;
}

function bringBack(state, { question, position, outcome, length }) {
  const questions = [...state.questions];
  if (!outcome) questions.splice(position, 0, question);
  questions.splice(length);
  const dismissals = state.dismissals.slice(0, -1);
  const shown = show({ ...state, questions, length: questions.length, dismissals }, position);
  return outcome ? { ...shown, phase: 'feedback', revealed: true, outcome } : shown;
}

/** Shows the card as it is after an edit. */
export function revise(state, question) {
  const questions = state.questions.map((each) => (each === state.question ? question : each));
  if (state.phase !== 'feedback') return { ...state, questions, question };
  const { text } = state.question.options[state.outcome.chosen] ?? {};
  const chosen = question.options.findIndex((option) => option.text === text);
  return { ...state, questions, question, outcome: { ...state.outcome, question, chosen } };
}

/** Puts `fresh` questions, none of which has been shown, in place of those of the same items. */
export function renew(state, fresh) {
  const freshFor = (stale) => fresh.find(({ itemId }) => itemId === stale.itemId) ?? stale;
  return { ...state, questions: state.questions.map(freshFor) };
}

export const canUndo = (state) =>
  latestDismissal(state) !== null || (MODES[state.mode].selfRated && state.answers.length > 0);

export function undo(state) {
  if (!canUndo(state)) return state;
  const dismissal = latestDismissal(state);
  if (dismissal) return bringBack(state, dismissal);
  const answers = state.answers.slice(0, -1);
  return show(withAnswers(state, answers), answers.length);
}

export function fiftyFifty(state, random) {
  if (state.phase !== 'asking' || !state.lifelines.fiftyFifty) return state;
  const { options, rightIndex } = state.question;
  const wrong = [...options.keys()].filter((index) => index !== rightIndex);
  return {
    ...state,
    removedOptions: take(inRandomOrder(wrong, random), 2),
    lifelines: { ...state.lifelines, fiftyFifty: false },
  };
}

export function skip(state) {
  if (state.phase !== 'asking' || !state.lifelines.skip) return state;
  return show({ ...state, lifelines: { ...state.lifelines, skip: false } }, state.position + 1);
}
