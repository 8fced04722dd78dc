import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { i18n } from '../../locales/i18n.js';
import { useScreenAwake } from '../../platform/keepAwake.js';
import { holdLockScreen } from '../../platform/lockScreen';
import { createListenPlayer, dealListening } from '../../session/listenPlayer.js';
import { ringOverdueAlarms } from '../../speech/alarms.js';
import { useLoadedOnce } from '../library/useLoadedOnce.js';
import { toStudyRequest } from '../../rules/study/studyRequest.js';
import { todayQuestions } from '../study/today.js';
import { useSettings } from '../ui/settings.js';
import { speaker } from './speech.js';

/** Whether Listen goes on with the screen locked. */
export const playsInPocket = holdLockScreen !== null;

/** A collection's items as the route's params narrow them, or without a collection Today's. */
export const useListeningRound = (params) =>
  useLoadedOnce((library) =>
    params?.collectionId ? dealListening(library, toStudyRequest(params)) : todayQuestions(library),
  );

// Each of these two starts the player, and gives the function that lets go of it.

function playInPocket(player) {
  const lockScreen = holdLockScreen({
    metadata: { title: i18n.t('listen.title'), artist: i18n.t('common.appName') },
    onPlay: player.play,
    onPause: player.pause,
    onTick: ringOverdueAlarms,
  });
  const unsubscribe = player.store.subscribe(({ step, playing }) =>
    step === 'finished' ? lockScreen.release() : lockScreen.setPlaying(playing),
  );
  return () => {
    unsubscribe();
    lockScreen.release();
  };
}

function playInView(player) {
  player.play();
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'background') player.pause();
  });
  return () => subscription.remove();
}

/** Plays while this is the app's open screen, and keeps it lit. Gives the player and its state. */
export function useListenPlayer(questions) {
  const player = useMemo(() => {
    const getSettings = useSettings.getState;
    return createListenPlayer({ questions, speaker, getSettings, inPocket: playsInPocket });
  }, [questions]);
  const state = useStore(player.store);
  useScreenAwake(state.playing);

  useFocusEffect(
    useCallback(() => {
      const letGo = playsInPocket ? playInPocket(player) : playInView(player);
      return () => {
        letGo();
        player.pause();
      };
    }, [player]),
  );
  return { player, state };
}
