import { secretStore } from '../../platform/secretStore';

/**
 * A granted session that waits for the answer about somebody else's collections, as
 * `{ session, ownerId, isNew }`. It is stored so that a reload or a restart asks again.
 */
export const openQuestion = secretStore('openQuestion');

export async function returnToOpenQuestion(navigation) {
  const question = await openQuestion.read();
  if (question) navigation.navigate(question.isNew ? 'SignUp' : 'SignIn');
}
