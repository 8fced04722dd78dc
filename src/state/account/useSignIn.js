import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { GUEST } from '../../storage/library.js';
import { useUser } from './account.js';
import { requestSession } from './deviceProof.js';
import { currentLibrary } from '../library/library.js';
import { openQuestion } from './openQuestion.js';
import { enterAccount, findAdoptable } from './owner.js';
import { showError } from '../ui/toast.js';
import { useAction } from '../ui/useAction.js';

// The email goes from one form to the other this way, and so stays out of the page's address.
let carriedEmail = null;

/** The email that a form starts with, and `switchForm(email)`, which opens the other form. */
export function useFormSwitch({ isNew }) {
  const navigation = useNavigation();
  const user = useUser();
  const [firstEmail] = useState(carriedEmail ?? (isNew ? '' : (user?.email ?? '')));
  useEffect(() => void (carriedEmail = null), []);
  return { firstEmail, switchForm: (email) => openOtherForm(navigation, isNew, email) };
}

function openOtherForm(navigation, isNew, email) {
  carriedEmail = email;
  navigation.replace(isNew ? 'SignIn' : 'SignUp');
}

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
    await openQuestion.clear();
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

  useEffect(() => {
    openQuestion.read().then((stored) => {
      if (!stored?.session) return;
      unanswered.current = stored.session;
      setOffer(stored);
    });
  }, []);

  const submission = useAction(async (credentials) => {
    const session = await requestSession(credentials, { isNew });
    const ownerId = await findAdoptable(session);
    if (!ownerId || !navigation.isFocused()) return finish(session, null);
    unanswered.current = session;
    await openQuestion.write({ session, ownerId, isNew });
    setOffer({ session, ownerId });
  });
  const answer = useAction((isWanted) => finish(offer.session, isWanted ? offer.ownerId : null));
  const question = offer && (offer.ownerId === GUEST ? 'fromGuest' : 'fromEarlierAccount');
  return { submission, question, answer };
}
