import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { apiWith } from './api.js';
import { currentLibrary } from './library.js';
import { enterAccount, hasGuestCollections } from './owner.js';
import { useAction } from './useAction.js';

/** Signs in or up. While `isAsking`, `answer` says whether the guest's collections come along. */
export function useSignIn({ isNew }) {
  const navigation = useNavigation();
  const [granted, setGranted] = useState(null);

  async function finish(session, bringGuestAlong) {
    // From Welcome the navigator swaps its screens by itself.
    const wasStudying = currentLibrary() !== null;
    await enterAccount(session, { isNew, bringGuestAlong });
    if (wasStudying) navigation.goBack();
  }

  const submission = useAction(async (credentials) => {
    const session = await apiWith(null)[isNew ? 'signUp' : 'signIn'](credentials);
    if (await hasGuestCollections()) setGranted(session);
    else await finish(session, false);
  });
  const answer = useAction((bringGuestAlong) => finish(granted, bringGuestAlong));
  return { submission, isAsking: granted !== null, answer };
}
