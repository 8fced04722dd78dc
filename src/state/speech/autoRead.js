import { followText } from '../../rules/speech/autoRead.js';
import { rememberStudyChoices } from '../study/studyChoices.js';

// A session holds its collection as it was when dealt, so a choice made since then is kept here.
const chosenDuring = new WeakMap();

/** The auto-read of a session's collection, or null for Profile's. */
export const autoReadOf = (session) => (chosenDuring.get(session) ?? session.collection).autoRead;

/** The same, with its sides named as the session asks them. */
export const autoReadAsAsked = (session) =>
  followText(autoReadOf(session), session.request.reverse);

export function chooseAutoRead(session, asAsked) {
  const { collectionId, reverse } = session.request;
  const choices = { autoRead: followText(asAsked, reverse) };
  chosenDuring.set(session, choices);
  rememberStudyChoices(collectionId, choices);
}
