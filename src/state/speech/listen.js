import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useScreenAwake } from '../../platform/keepAwake.js';
import { createListenPlayer, dealListening } from '../../session/listenPlayer.js';
import { useSettings } from '../ui/settings.js';
import { speaker } from './speech.js';
import { toStudyRequest } from '../study/studyRequest.js';
import { useLoadedOnce } from '../library/useLoadedOnce.js';

export const useListeningRound = (params) =>
  useLoadedOnce((library) => dealListening(library, toStudyRequest(params)));

/** Plays while the screen is in front, and keeps it lit. Gives the player and its state. */
export function useListenPlayer(questions) {
  const player = useMemo(
    () => createListenPlayer({ questions, speaker, getSettings: useSettings.getState }),
    [questions],
  );
  const state = useStore(player.store);
  useScreenAwake(state.playing);

  useFocusEffect(
    useCallback(() => {
      player.play();
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'background') player.pause();
      });
      return () => {
        subscription.remove();
        player.pause();
      };
    }, [player]),
  );
  return { player, state };
}
