import { createElement, useState } from 'react';
import { View } from 'react-native';

// Stands in for expo-video, which cannot be imported without its native half.

function createPlayer(uri) {
  const listeners = new Set();
  const player = {
    uri,
    playing: false,
    emit(name, event) {
      for (const entry of listeners) if (entry.name === name) entry.listener(event);
    },
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
  };
  function setPlaying(isPlaying) {
    if (player.playing === isPlaying) return;
    player.playing = isPlaying;
    player.emit('playingChange', { isPlaying });
  }
  return player;
}

export const useVideoPlayer = (uri) => useState(() => createPlayer(uri))[0];

export const VideoView = (props) => createElement(View, { ...props, testID: 'video' });
