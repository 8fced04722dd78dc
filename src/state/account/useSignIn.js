import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { GUEST } from '../../storage/library.js';
import { requestSession } from './deviceProof.js';
import { currentLibrary } from '../library/library.js';
import { enterAccount, findAdoptable } from './owner.js';
import { showError } from '../ui/toast.js';
import { useAction } from '../ui/useAction.js';

/** Signs in or up. While there is a `question`, `answer` says whether those collections come along. */
export function useSignIn({ isNew }) {
  const navigation = useNavigation();
  const unanswered = useRef(null);
  const [offer, setOffer] = useState(null);

  async function finish(session, adoptFrom) {
    // From Welcome the navigator swaps its screens by itself.
    const previous = currentLibrary()?.ownerId;
    unanswered.current = null;
    await enterAccount(session, { isNew, adoptFrom });
    if (!previous) return;
    const keepsLibrary = [adoptFrom, session.account.id].includes(previous);
    const isInCollection = navigation.getState().routes.some(({ params }) => params?.collectionId);
    if (isInCollection && !keepsLibrary) navigation.popToTop();
    else if (navigation.isFocused()) navigation.goBack();
  }

  // The account exists by now, so a browser's Back at the question signs in and adopts nothing.
  const leave = useAction(() => unanswered.current && finish(unanswered.current, null), {
    onError: showError,
  }).run;
  useEffect(() => () => void leave(), [leave]);

  const submission = useAction(async (credentials) => {
    const session = await requestSession(credentials, { isNew });
    const ownerId = await findAdoptable(session);
    if (!ownerId || !navigation.isFocused()) return finish(session, null);
    unanswered.current = session;
    setOffer({ session, ownerId });
  });
  const answer = useAction((isWanted) => finish(offer.session, isWanted ? offer.ownerId : null));
  const question = offer && (offer.ownerId === GUEST ? 'fromGuest' : 'fromEarlierAccount');
  return { submission, question, answer };
}
