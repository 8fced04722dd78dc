import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { i18n } from '../../locales/i18n.js';
import { announce } from '../../platform/announce';
import { feelAnswer, feelFlip } from '../../platform/haptics.js';
import { MODES } from '../../rules/study/modes.js';
import { useSyncHold } from '../account/connection.js';
import { holdAnswersBack } from '../library/queries.js';
import { enlargedImage } from '../media/enlargedImage.js';
import { showResults } from './study.js';
import { rememberMode } from './studyChoices.js';
import { showError } from '../ui/toast.js';
import { useAction } from '../ui/useAction.js';

const PAUSES = {
  change: (status) => status !== 'active',
  // Android's notification shade takes the focus and leaves the app active.
  ...(Platform.OS === 'android' && { blur: () => true, focus: () => false }),
};

function announcementOf({ kind, correct, question }) {
  if (kind === 'rated') return i18n.t(correct ? 'study.heard.knewIt' : 'study.heard.didNot');
  if (correct) return i18n.t('study.heard.right');
  return i18n.t('study.heard.wrong', { answer: question.answer.text });
}

function giveFeedback(state, before, { byEar }) {
  if (state.answers.length > before.answers.length) {
    feelAnswer(state.answers.at(-1).correct);
    announce(announcementOf(state.answers.at(-1)));
  }
  const dismissal = state.dismissals[before.dismissals.length];
  if (dismissal)
    announce(i18n.t(`study.actions.${dismissal.kind}.done`, dismissal.question.prompt));
  if (state.turn !== before.turn) {
    const { prompt, options } = state.question;
    if (MODES[state.mode].pairs)
      announce(i18n.t('study.heard.pair', { prompt, shown: options[0] }));
    else if (!byEar) announce(prompt.text);
  } else if (state.face !== before.face) {
    feelFlip();
    announce(state.question[state.face].text);
  }
}

/** A session waits behind another app, another screen and an enlarged picture. */
function usePausing(session) {
  useFocusEffect(
    useCallback(() => {
      session.setPaused(false, 'covered');
      return () => session.setPaused(true, 'covered');
    }, [session]),
  );

  useEffect(() => {
    const watchers = Object.entries(PAUSES).map(([event, isPause]) =>
      AppState.addEventListener(event, (status) => session.setPaused(isPause(status))),
    );
    const stopWaiting = enlargedImage.subscribe(({ isOpen }) =>
      session.setPaused(isOpen, 'picture'),
    );
    return () => {
      watchers.forEach((watcher) => watcher.remove());
      stopWaiting();
    };
  }, [session]);
}

/** Ties a session to its screen: haptics, announcements, pausing, and Results. */
export function useRunningSession(session) {
  const navigation = useNavigation();
  useSyncHold();
  usePausing(session);
  useFocusEffect(holdAnswersBack);
  useEffect(() => rememberMode(session), [session]);

  useEffect(() => {
    const unsubscribe = session.store.subscribe((state, before) => {
      giveFeedback(state, before, session.request);
      if (state.recordId && !before.recordId) showResults(navigation, session);
    });
    return () => {
      unsubscribe();
      session.save().then(() => {
        const { saveError } = session.store.getState();
        if (saveError) showError(saveError);
      });
    };
  }, [navigation, session]);

  // Waits for the last answer, so that the screen below never shows the figures from before it.
  const onDone = () => navigation.isFocused() && navigation.goBack();
  return { leave: useAction(session.save, { onDone }).run };
}
