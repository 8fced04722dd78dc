import { daysUntilDue, TOP_BOX } from '../study/leitner.js';
import { DAY, HOUR } from '../time.js';

const NEW = 0;
const IN_REVIEW = 2;
const SUSPENDED = -1;
// A learning step within the day is due at a time in seconds. No count of days comes near this.
const FIRST_TIME_IN_SECONDS = 1e9;
// Anki's own bound on an interval.
const MAX_DAYS = 36_500;
const MAX_COUNT = 1e6;

const clamp = (value, most) => Math.max(0, Math.min(value, most));

function boxFor(days) {
  let box = TOP_BOX;
  while (daysUntilDue(box) > days) box -= 1;
  return box;
}

/**
 * Anki counts days from 04:00 on the day a collection was made. The hour more keeps a collection
 * that was made in summer time from falling due a day early all winter.
 */
const dueTime = ({ due }, createdAt) =>
  due >= FIRST_TIME_IN_SECONDS ? due * 1000 : createdAt + due * DAY + HOUR;

/** An Anki card's state as an item's `start`, unless the card is new, and `setAside`. */
export function cardProgress(card, { createdAt, now }) {
  const setAside = card.queue === SUSPENDED;
  if (card.type === NEW) return { setAside };

  const isInReview = card.type === IN_REVIEW;
  const days = clamp(card.interval, MAX_DAYS);
  const dueAt = clamp(dueTime(card, createdAt), now + MAX_DAYS * DAY);
  const start = {
    box: isInReview ? boxFor(days) : 0,
    correctCount: clamp(card.reviews - card.lapses, MAX_COUNT),
    wrongCount: clamp(card.lapses, MAX_COUNT),
    // A start in the future would outrank the answers given here until then.
    lastSeenAt: clamp(dueAt - days * DAY, now),
    dueAt,
    restUntil: isInReview ? dueAt : null,
  };
  return { start, setAside };
}
