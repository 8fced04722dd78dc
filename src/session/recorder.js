import { TOP_BOX } from '../rules/study/leitner.js';
import { isRankable } from './rounds.js';
import { createSaveQueue } from './saveQueue.js';

function reportOn({ answers, dismissals }) {
  const dismissed = new Set(dismissals.map(({ question }) => question.itemId));
  const standing = answers.filter(({ question }) => !dismissed.has(question.itemId));
  const missed = standing.filter(({ correct }) => !correct);
  const graded = (wasRight, isBox) =>
    standing.filter(
      ({ movesBox, correct, question }) => movesBox && correct === wasRight && isBox(question.box),
    ).length;
  const dismissedAs = (kind) => dismissals.filter((each) => each.kind === kind).length;
  return {
    missed: [...new Set(missed.map(({ question }) => question.itemId))],
    movedUp: graded(true, (box) => box < TOP_BOX),
    stayedOnTop: graded(true, (box) => box === TOP_BOX),
    reset: graded(false, (box) => box > 0),
    stayedDown: graded(false, (box) => box === 0),
    known: dismissedAs('known'),
    setAside: dismissedAs('aside'),
  };
}

/**
 * Stores what each move did, in order. It keeps `saveError` in the session's `store` and, once a
 * finished session is stored, its `recordId`.
 */
export function createRecorder(library, store, { collection, request }) {
  const { progress, sessions } = library;
  const { collectionId } = request;
  const startedAt = library.clock.corrected();
  const queue = createSaveQueue((saveError) => {
    if (saveError !== store.getState().saveError) store.setState({ saveError });
  });
  const answerIds = new Map();
  let masteryBefore = null;
  let storedId = null;

  const readMastery = async () => (await library.collections.figures(collectionId)).mastery;

  // Mastery counts the whole collection, so it is read with the first write and not with the deal.
  const save = (write) =>
    queue.add(async () => {
      masteryBefore ??= await readMastery();
      await write();
    });

  /** `step` is an answer or a dismissal. */
  async function storeStep(step, mode) {
    const { kind, correct, question } = step;
    if (kind === 'aside') return progress.setAside([question.itemId], true);
    const saved = await (kind === 'known'
      ? progress.markKnown(question.itemId, mode)
      : progress.recordAnswer(question.itemId, correct, mode));
    answerIds.set(step, saved.answerId);
  }

  async function takeBack(step) {
    if (storedId) await sessions.remove(storedId);
    storedId = null;
    if (step.kind === 'aside') await progress.setAside([step.question.itemId], false);
    else await progress.cancelAnswer(answerIds.get(step));
  }

  async function storeResult(state) {
    const { mode, score, correct, answers, turn } = state;
    const report = {
      ...reportOn(state),
      request,
      masteryBefore,
      masteryAfter: await readMastery(),
    };
    const courseId = isRankable(request) ? collection.courseId : null;
    const result = { score, correct, total: answers.length, report };
    storedId = await sessions.add({ collectionId, courseId, mode, startedAt, ...result });
    if (store.getState().turn === turn) store.setState({ recordId: storedId });
  }

  return {
    flush: queue.flush,

    record(before, after) {
      for (const steps of ['answers', 'dismissals']) {
        const added = after[steps][before[steps].length];
        const undone = before[steps][after[steps].length];
        if (added && added.movesBox !== false) save(() => storeStep(added, after.mode));
        if (undone) {
          store.setState({ recordId: null });
          save(() => takeBack(undone));
        }
      }
      if (after.phase === 'finished' && before.phase !== 'finished') save(() => storeResult(after));
    },
  };
}
